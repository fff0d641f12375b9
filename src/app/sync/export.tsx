export { ExportScreen as default } from '@/features/sync/backup/export-screen';
