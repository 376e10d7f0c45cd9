export { DaySheetScreen as default } from '@/features/day-sheet/DaySheetScreen';
