export { EditServiceScreen as default } from '@/features/services/edit-service-screen';
