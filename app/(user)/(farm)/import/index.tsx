export { ImportsScreen as default } from '@/features/import/ImportsScreen';
