export * from './fitLabels';
export * from './modelLabels';
export * from './ModelStateBadge';
export * from './TransferStatus';
export * from './useHasGpu';
export * from './useModelActions';
export * from './useModelActivity';
