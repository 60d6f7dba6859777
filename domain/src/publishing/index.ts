export * from './publishedContent';
export * from './publishFaults';
export * from './publishRefusal';
export * from './quiz';
export * from './statusMoves';
