export { JoinFarmScreen as default } from '@/features/farms/JoinFarmScreen';
