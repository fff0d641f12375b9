export { ArtistScreen as default } from '@/features/music/artist-screen';
