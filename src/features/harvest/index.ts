export { AddHarvestButton } from './AddHarvestButton';
export { FindRow, FindsSummaryRow } from './FindRow';
export { BagsToWeigh } from './BagsToWeigh';
