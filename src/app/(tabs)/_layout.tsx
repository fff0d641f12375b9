export { TabNavigator as default } from '@/features/shell/tab-navigator';
