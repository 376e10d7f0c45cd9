export { NewHoseScreen as default } from '@/features/plots/HoseForm';
