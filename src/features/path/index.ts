export { PathEnding } from './path-ending';
export { PathScreen } from './path-screen';
