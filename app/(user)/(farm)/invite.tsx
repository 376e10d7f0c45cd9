export { InviteScreen as default } from '@/features/members/InviteScreen';
