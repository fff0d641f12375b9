export { OpenAlertScreen as default } from '@/features/alerts/open-alert-screen';
