// All that Home can do without. On the web it is one script, since Metro would load whatever two
// scripts shared ahead of Home.
export { evidenceOf } from '@/core/coach/evidence';

export { LookAhead } from './look-ahead';
export * as screens from './screens';
export { settleChain } from '@/features/practice';
