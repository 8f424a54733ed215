export { StepListScreen as default } from '@/features/tutorial';
