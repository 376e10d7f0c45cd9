export { NewActivityScreen as default } from '@/features/activities/NewActivityScreen';
