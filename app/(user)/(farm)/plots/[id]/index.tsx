export { PlotScreen as default } from '@/features/plots/PlotScreen';
