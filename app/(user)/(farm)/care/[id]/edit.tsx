export { EditCareScreen as default } from '@/features/dogs/CareForm';
