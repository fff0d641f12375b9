export { FamilyPinScreen as default } from '@/features/family/owner/family-pin-screen';
