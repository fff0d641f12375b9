export { HostStatsScreen as default } from '@/features/host-stats/host-stats-screen';
