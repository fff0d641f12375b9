export { ReviewSheet as default } from '@/features/doctor/review/review-sheet';
