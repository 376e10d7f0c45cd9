export { ChooseTypeScreen as default } from '@/features/activities/ChooseTypeScreen';
