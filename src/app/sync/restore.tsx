export { RestoreScreen as default } from '@/features/sync/backup/restore-screen';
