export * from './dateFormat';
export * from './errorText';
export * from './numberFormat';
