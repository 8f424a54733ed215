export { FreePlayScreen as default } from '@/features/free-play';
