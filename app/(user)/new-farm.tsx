export { NewFarmScreen as default } from '@/features/farms/NewFarmScreen';
