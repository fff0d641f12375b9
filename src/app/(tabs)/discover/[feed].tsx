export { FeedScreen as default } from '@/features/discover/feeds/feed-screen';
