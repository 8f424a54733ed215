export { StartingPointScreen as default } from '@/features/today';
