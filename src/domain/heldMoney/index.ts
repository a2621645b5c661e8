export * from './heldAccounts';
export * from './heldActions';
export * from './heldBalances';
export * from './heldSettlement';
export * from './mutations';
