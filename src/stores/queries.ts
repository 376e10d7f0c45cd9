import { queryOptions } from '@tanstack/react-query';

import type { Account, ServerConfig } from '@/domain/account';
import type { Author, Farm, Member } from '@/domain/farm';
import type { Api } from '@/services/api';

export const farmsQuery = (api: Api) =>
  queryOptions({
    queryKey: ['farms'],
    queryFn: async () => (await api<{ farms: Farm[] }>('GET', '/farms')).farms,
    staleTime: 5000,
  });

export const accountQuery = (api: Api) =>
  queryOptions({ queryKey: ['account'], queryFn: () => api<Account>('GET', '/me') });

/** Everyone whose name can stand on an entry: the members, then the former ones. */
export const authorsQuery = (api: Api, farmId: string) =>
  queryOptions({
    queryKey: ['members', farmId],
    queryFn: async (): Promise<(Member | Author)[]> => {
      const { members, former = [] } = await api<{ members: Member[]; former?: Author[] }>(
        'GET',
        `/farms/${farmId}/members`,
      );
      return [...members, ...former];
    },
  });

const onlyMembers = (authors: (Member | Author)[]) => authors.filter((author) => 'role' in author);

export const membersQuery = (api: Api, farmId: string) => ({
  ...authorsQuery(api, farmId),
  select: onlyMembers,
});

export const configQuery = (api: Api) =>
  queryOptions({ queryKey: ['config'], queryFn: () => api<ServerConfig>('GET', '/config') });
