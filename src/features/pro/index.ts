export { ProScreen } from './pro-screen';
export { proDetail } from './pro-detail';
