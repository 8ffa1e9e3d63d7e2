export * from './dateFormat';
export * from './errorText';
export * from './numberFormat';
export * from './roleFormat';
export * from './serverFormat';
