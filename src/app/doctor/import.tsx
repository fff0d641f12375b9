export { ManualImportScreen as default } from '@/features/doctor/manual-import/manual-import-screen';
