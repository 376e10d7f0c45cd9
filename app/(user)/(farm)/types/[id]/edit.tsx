export { EditTypeScreen as default } from '@/features/activity-types/EditTypeScreen';
