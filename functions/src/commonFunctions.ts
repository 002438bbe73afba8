// The functions that take no injected service, exported unchanged by both entry points.
export * from './account';
export * from './insights';
export * from './recording';
export * from './scripture';
export * from './teams';
