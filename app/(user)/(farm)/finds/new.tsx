export { NewFindScreen as default } from '@/features/harvest/NewFindScreen';
