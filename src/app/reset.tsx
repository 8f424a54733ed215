export { ResetScreen as default } from '@/features/learners';
