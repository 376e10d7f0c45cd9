export { DeleteFarmScreen as default } from '@/features/farms/DeleteFarmScreen';
