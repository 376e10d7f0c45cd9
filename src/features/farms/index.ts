export { SeasonAndCurrencyFields } from './SeasonAndCurrencyFields';
