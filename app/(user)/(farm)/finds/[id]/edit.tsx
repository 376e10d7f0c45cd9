export { EditFindScreen as default } from '@/features/harvest/EditFindScreen';
