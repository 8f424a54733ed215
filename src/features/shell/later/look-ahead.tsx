export { ReadAhead as LookAhead } from '@/features/practice';
