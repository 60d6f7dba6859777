export * from './advice';
export * from './bulkImport';
export * from './coordinates';
export * from './draftEdits';
export * from './draftMedia';
export * from './fileNames';
export * from './pinFix';
export * from './textFaults';
