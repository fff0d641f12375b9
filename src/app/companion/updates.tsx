export { UpdatesScreen as default } from '@/features/companion/updates/updates-screen';
