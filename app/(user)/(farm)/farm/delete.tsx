export { DeleteFarmScreen as default } from '@/features/account/DeleteFarmScreen';
