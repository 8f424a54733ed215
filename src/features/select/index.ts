export { SelectScreen } from './select-screen';
