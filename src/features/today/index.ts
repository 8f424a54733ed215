export { StartingPointScreen } from './starting-point-screen';
export { TodayScreen } from './today-screen';
