export { NewPlotScreen as default } from '@/features/plots/PlotForm';
