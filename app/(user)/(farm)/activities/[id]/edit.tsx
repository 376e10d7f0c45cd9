export { EditActivityScreen as default } from '@/features/activities/EditActivityScreen';
