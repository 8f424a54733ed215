export { FlashPlusScreen } from './flash-plus-screen';
