export { ImportScreen as default } from '@/features/scanner/import/import-screen';
