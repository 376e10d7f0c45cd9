export { ActivityScreen as default } from '@/features/activities/ActivityScreen';
