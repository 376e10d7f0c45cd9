export { RecentlyDeletedScreen as default } from '@/features/history/RecentlyDeletedScreen';
