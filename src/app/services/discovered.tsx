export { DiscoveredServiceScreen as default } from '@/features/scanner/import/discovered-service-screen';
