export * from './publishedContent';
export * from './publishFaults';
export * from './publishRefusal';
export * from './statusMoves';
