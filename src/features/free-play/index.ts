export { FreePlayScreen } from './free-play-screen';
