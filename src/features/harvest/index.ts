export { AddHarvestButton } from './AddHarvestButton';
export { BagsToWeigh } from './BagsToWeigh';
export { DigRow } from './DigRow';
export { FindRow, FindsSummaryRow } from './FindRow';
export { useOpenBags } from './useBags';
