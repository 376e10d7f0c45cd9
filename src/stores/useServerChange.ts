import { useMutation } from '@tanstack/react-query';

import { ApiError, type Api } from '@/services/api';

import { usePresence } from './presence';
import { useWorkspace } from './workspace';

const REPEATS = 2;

const isUnanswered = (error: unknown) => error instanceof ApiError && error.status === 0;

/**
 * For changes that go straight to the server. Each is safe to repeat, so when a reply is lost,
 * asking again finds out what happened.
 */
export function useServerChange(): Api {
  const { api } = useWorkspace();
  const { mutateAsync } = useMutation({
    mutationFn: (call: Parameters<Api>) => api<unknown>(...call),
    // By default it would wait for signal, and make the change long after it was asked for.
    networkMode: 'always',
    retry: (repeats, error) => repeats < REPEATS && isUnanswered(error),
    gcTime: 0,
  });
  return async <Reply>(...call: Parameters<Api>) => {
    if (!usePresence.getState().online) throw new ApiError(0, 'unreachable');
    return (await mutateAsync(call).catch((error: unknown) => {
      throw isUnanswered(error) ? new ApiError(0, 'unconfirmed') : error;
    })) as Reply;
  };
}
