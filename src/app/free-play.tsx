import { laterScreen } from '@/features/shell';

export default laterScreen('FreePlayScreen');
