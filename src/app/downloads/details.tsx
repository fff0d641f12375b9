export { DownloadSheet as default } from '@/features/downloads/detail/download-sheet';
