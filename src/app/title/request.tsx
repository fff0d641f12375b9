export { RequestSheet as default } from '@/features/request-sheet/request-sheet';
