export { RecentlyDeletedScreen as default } from '@/features/notebook/RecentlyDeletedScreen';
