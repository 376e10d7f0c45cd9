export { FarmSettingsScreen as default } from '@/features/farms/FarmSettingsScreen';
