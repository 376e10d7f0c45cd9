export { BagsScreen as default } from '@/features/harvest/BagsScreen';
