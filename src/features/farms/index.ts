export { OfflineNotice } from './OfflineNotice';
export { SeasonAndCurrencyFields } from './SeasonAndCurrencyFields';
export { useEnterFarm } from './useEnterFarm';
