export { TypesScreen as default } from '@/features/activity-types/TypesScreen';
