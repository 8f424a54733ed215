export { FlashPlusScreen as default } from '@/features/flash-plus';
