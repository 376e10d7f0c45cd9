export { WeighBagsScreen as default } from '@/features/harvest/WeighBagsScreen';
