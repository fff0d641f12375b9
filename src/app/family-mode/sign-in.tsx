export { SignInScreen as default } from '@/features/family/member/sign-in-screen';
