export { AddServiceScreen as default } from '@/features/services/add-service-screen';
