export { PlotListScreen as default } from '@/features/plots/PlotListScreen';
