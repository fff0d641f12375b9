export { MemberScreen as default } from '@/features/family/owner/member-screen';
