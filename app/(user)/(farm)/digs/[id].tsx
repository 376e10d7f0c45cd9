export { DigScreen as default } from '@/features/harvest/DigScreen';
