export { NewCareScreen as default } from '@/features/dogs/CareForm';
