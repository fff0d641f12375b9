export { ContainerScreen as default } from '@/features/containers/detail/container-screen';
