export { FamilyScreen as default } from '@/features/family/owner/family-screen';
