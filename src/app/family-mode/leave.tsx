export { LeaveScreen as default } from '@/features/family/member/leave-screen';
