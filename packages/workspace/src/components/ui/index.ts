export * from './Banner';
export * from './EmptyState';
export * from './Icon';
export * from './Logo';
export * from './Page';
export * from './QueryState';
export * from './StatCard';
export * from './Tag';
