export * from './commonFunctions';
