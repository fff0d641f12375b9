export { StackNavigator as default } from '@/features/shell/stack-navigator';
