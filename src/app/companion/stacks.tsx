export { StacksScreen as default } from '@/features/companion/stacks/stacks-screen';
