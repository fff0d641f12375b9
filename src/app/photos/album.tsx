export { AlbumScreen as default } from '@/features/photos/album-screen';
