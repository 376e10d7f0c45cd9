export { DryPlotsInSummer } from './DryPlots';
export { SummersAndCrops } from './SummersAndCrops';
