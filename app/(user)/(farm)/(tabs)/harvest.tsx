export { HarvestTabScreen as default } from '@/features/harvest/HarvestTabScreen';
