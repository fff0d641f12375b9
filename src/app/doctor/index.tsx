export { DoctorScreen as default } from '@/features/doctor/doctor-screen';
