export { WatchHistoryScreen as default } from '@/features/watch-history/watch-history-screen';
