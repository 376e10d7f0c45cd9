export { FindDetailScreen as default } from '@/features/harvest/FindDetailScreen';
