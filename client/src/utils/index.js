export * from './dateFormat';
export * from './errorText';

export * from './goBackIfFocused';
export * from './locationFormat';
export * from './numberFormat';
export * from './roleFormat';
export * from './serverFormat';
