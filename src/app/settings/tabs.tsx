export { TabsScreen as default } from '@/features/appearance/layout/tabs-screen';
