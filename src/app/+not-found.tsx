export { LostScreen as default } from '@/ui/lost-screen';
