export { SyncScreen as default } from '@/features/sync/overview/sync-screen';
