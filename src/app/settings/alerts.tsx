export { AlertSettingsScreen as default } from '@/features/alerts/settings/alert-settings-screen';
