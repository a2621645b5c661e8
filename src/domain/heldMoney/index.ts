export * from './heldBalances';
export * from './heldSettlement';
export * from './mutations';
