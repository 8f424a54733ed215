export { FactMap } from './fact-map';
export { TablesScreen } from './tables-screen';
