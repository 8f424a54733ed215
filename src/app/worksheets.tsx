export { WorksheetScreen as default } from '@/features/print';
