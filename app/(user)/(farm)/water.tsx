export { WaterScreen as default } from '@/features/water/WaterScreen';
