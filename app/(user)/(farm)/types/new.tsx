export { NewTypeScreen as default } from '@/features/activity-types/NewTypeScreen';
