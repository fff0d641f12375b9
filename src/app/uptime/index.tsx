export { UptimeScreen as default } from '@/features/uptime/uptime-screen';
