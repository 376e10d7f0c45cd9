import { useSession } from '@/stores/session';

export const useDisplayName = (): string =>
  useSession((state) => (state.status === 'signedIn' ? state.user.displayName : ''));
