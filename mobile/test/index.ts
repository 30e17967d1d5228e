export * from './androidBack';
export * from './fakeDevice';
export * from './mockApi';
export * from './pressButton';
export * from './render';
export * from './users';
