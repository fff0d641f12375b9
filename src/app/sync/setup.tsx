export { SyncSetupScreen as default } from '@/features/sync/setup/sync-setup-screen';
