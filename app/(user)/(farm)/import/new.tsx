export { NewImportScreen as default } from '@/features/import/NewImportScreen';
