export { FactMap } from './fact-map';
export { TablesScreen } from './tables-screen';
export { useFactMap } from './use-fact-map';
