export { StackNavigator as default } from '@/features/shell/stack-navigator';

export const unstable_settings = { anchor: 'index' };
