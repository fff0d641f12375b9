export { OverviewScreen as default } from '@/features/command-centre/overview/overview-screen';
