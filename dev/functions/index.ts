export * from '../../functions/src/commonFunctions';
