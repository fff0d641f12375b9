export { VolumesScreen as default } from '@/features/companion/volumes/volumes-screen';
