export { ChartsScreen as default } from '@/features/charts/ChartsScreen';
