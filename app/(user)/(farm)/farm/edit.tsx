export { FarmSettingsScreen as default } from '@/features/account/FarmSettingsScreen';
