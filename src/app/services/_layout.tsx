export { StackNavigator as default } from '@/ui/navigation/stack-navigator';
