export { LogScreen as default } from '@/features/containers/logs/log-screen';
