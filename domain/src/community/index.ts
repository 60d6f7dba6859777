export * from './permissions';
export * from './ratings';
export * from './roles';
