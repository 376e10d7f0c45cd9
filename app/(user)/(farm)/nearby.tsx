export { NearbyScreen as default } from '@/features/map/NearbyScreen';
