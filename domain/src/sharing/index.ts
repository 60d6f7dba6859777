export * from './links';
export * from './printKit';
export * from './staleLabels';
