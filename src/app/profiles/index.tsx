export { ProfilesScreen as default } from '@/features/profiles/profiles-screen';
