import { useQuery } from '@tanstack/react-query';

import type { Account } from '@/domain/account';

import { accountQuery } from './queries';
import { useSession } from './session';
import { useWorkspace } from './workspace';

/** The user's name and address, which another of their devices may change. */
export function useAccount(): Pick<Account, 'displayName' | 'email'> {
  const atSignIn = useSession((state) =>
    state.status === 'signedIn' ? state.user.displayName : '',
  );
  const { data } = useQuery(accountQuery(useWorkspace().api));
  return data ?? { displayName: atSignIn, email: null };
}
