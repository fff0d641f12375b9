export { TitleDetailScreen as default } from '@/features/title-detail/title-detail-screen';
