export { EditPlotScreen as default } from '@/features/plots/PlotForm';
