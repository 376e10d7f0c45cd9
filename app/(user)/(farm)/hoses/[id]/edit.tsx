export { EditHoseScreen as default } from '@/features/plots/HoseForm';
