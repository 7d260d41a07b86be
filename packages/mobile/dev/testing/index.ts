export * from './builders';
export * from './fakeServices';
export * from './fakeSocket';
export * from './memoryServer';
export * from './renderApp';
