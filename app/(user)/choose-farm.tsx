export { FarmPickerScreen as default } from '@/features/farms/FarmPickerScreen';
