import { queryOptions } from '@tanstack/react-query';

import type { ServerConfig } from '@/domain/account';
import type { Farm, Member } from '@/domain/farm';
import type { Api } from '@/services/api';

export const farmsQuery = (api: Api) =>
  queryOptions({
    queryKey: ['farms'],
    queryFn: async () => (await api<{ farms: Farm[] }>('GET', '/farms')).farms,
    staleTime: 5000,
  });

export const membersQuery = (api: Api, farmId: string) =>
  queryOptions({
    queryKey: ['members', farmId],
    queryFn: async () =>
      (await api<{ members: Member[] }>('GET', `/farms/${farmId}/members`)).members,
  });

export const configQuery = (api: Api) =>
  queryOptions({ queryKey: ['config'], queryFn: () => api<ServerConfig>('GET', '/config') });
