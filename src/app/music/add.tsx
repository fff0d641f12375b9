export { AddArtistSheet as default } from '@/features/music/add/add-artist-sheet';
