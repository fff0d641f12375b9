export { ReleaseSearchScreen as default } from '@/features/title-management/releases/release-search-screen';
