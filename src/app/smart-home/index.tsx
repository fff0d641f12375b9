export { SmartHomeScreen as default } from '@/features/smart-home/smart-home-screen';
