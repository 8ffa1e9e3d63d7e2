export * from './connectedCompany.js';
export * from './testCompany.js';
export * from './testDatabase.js';
export * from './testRecords.js';
export * from './testServer.js';
export * from './waitUntil.js';
