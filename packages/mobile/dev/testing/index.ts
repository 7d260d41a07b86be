export * from './builders';
export * from './entryBuilders';
export * from './fakeServices';
export * from './fakeSocket';
export * from './memoryServer';
export * from './renderApp';
