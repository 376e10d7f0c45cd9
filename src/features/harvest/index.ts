export { AddHarvestButton } from './AddHarvestButton';
export { BagsToWeigh } from './BagsToWeigh';
export { DigRow } from './DigRow';
export { FindRow, FindsSummaryRow } from './FindRow';
export { useOpenBags } from './useBags';
export { FIND_DRAFT } from './useDigging';
