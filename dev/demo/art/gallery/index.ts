export * from './compassRose';
export * from './dials';
export * from './displayCase';
export * from './materials';
export * from './ship';
