export * from './blocks';
export * from './lighting';
export * from './skyline';
export * from './train';
export * from './water';
