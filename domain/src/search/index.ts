export * from './corrections';
export * from './foldText';
export * from './localSearch';
export * from './ratingScore';
export * from './searchWords';
