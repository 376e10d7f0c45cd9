export { useRestorePlot } from './useRestorePlot';
