export { AddHarvestButton } from './AddHarvestButton';
export { FindRow, FindsSummaryRow } from './FindRow';
