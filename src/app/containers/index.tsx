export { ContainersScreen as default } from '@/features/containers/containers-screen';
