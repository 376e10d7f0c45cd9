export { SignInScreen as default } from '@/features/sign-in/SignInScreen';
