export { LostScreen as default } from '@/ui/navigation/lost-screen';
