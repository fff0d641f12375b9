export { AlertSourcesSheet as default } from '@/features/alerts/sources/alert-sources-sheet';
