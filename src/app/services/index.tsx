export { ServicePickerScreen as default } from '@/features/services/picker/service-picker-screen';
