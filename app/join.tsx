export { InviteLinkScreen as default } from '@/features/sign-in/InviteLinkScreen';
