export * from './colors';
export * from './ColorsProvider';
export * from './tokens';
