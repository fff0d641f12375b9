export { AddMemberScreen as default } from '@/features/family/owner/add-member-screen';
