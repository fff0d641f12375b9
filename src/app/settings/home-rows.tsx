export { HomeRowsScreen as default } from '@/features/appearance/layout/home-rows-screen';
