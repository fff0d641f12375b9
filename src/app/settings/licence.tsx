export { LicenceScreen as default } from '@/features/about/licence-screen';
