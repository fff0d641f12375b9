export { FamilyModeScreen as default } from '@/features/family/member/family-mode-screen';
