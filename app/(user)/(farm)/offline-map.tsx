export { OfflineMapScreen as default } from '@/features/map/OfflineMapScreen';
