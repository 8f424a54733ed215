import { laterScreen } from '@/features/shell';

export default laterScreen('FlashPlusScreen');
