export { IndexersScreen as default } from '@/features/indexers/indexers-screen';
