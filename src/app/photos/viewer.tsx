export { ViewerScreen as default } from '@/features/photos/viewer/viewer-screen';
