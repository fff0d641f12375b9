export { DriveSheet as default } from '@/features/storage/drive-sheet';
