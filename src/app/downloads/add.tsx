export { AddDownloadSheet as default } from '@/features/downloads/add/add-download-sheet';
