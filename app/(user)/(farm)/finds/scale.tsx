export { ScaleScreen as default } from '@/features/harvest/ScaleScreen';
