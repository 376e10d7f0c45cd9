import { useIsMutating, useQuery } from '@tanstack/react-query';

import { Button } from '@/components/Button';
import { Loading } from '@/components/EmptyState';
import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import { failureText } from '@/core/problemText';
import type { Invite, Member } from '@/domain/farm';
import { hidesPositions } from '@/domain/secrets';
import { ServerProgress } from '@/parts/sync';
import { useFarm } from '@/stores/farm';
import { usePresence } from '@/stores/presence';
import { membersQuery } from '@/stores/queries';
import { useWorkspace } from '@/stores/workspace';

import { useInvites } from './useInvites';
import { useMemberActions } from './useMemberActions';
import { TEAM_POLL_MS } from './useTeamRequest';

export function MembersScreen() {
  const t = useT();
  const farm = useFarm();
  const online = usePresence((presence) => presence.online);
  const {
    data: members,
    error,
    isLoading,
  } = useQuery({ ...membersQuery(useWorkspace().api, farm.id), refetchInterval: TEAM_POLL_MS });
  const { manage, leave } = useMemberActions(members ?? []);
  const invites = useInvites();
  const busy = useIsMutating() > 0;
  const ready = online && !busy;
  const positionsOf = (who: Member | Invite) =>
    hidesPositions(who) ? t('members.positionsHidden') : null;
  const owns = farm.role === 'owner';

  return (
    <Screen
      title={t('members.title')}
      dock={
        <>
          <ServerProgress />
          {owns && (
            <Button
              icon="plus"
              label={t('members.invite')}
              disabled={!ready}
              onPress={invites.create}
            />
          )}
        </>
      }
    >
      <Page>
        <Notice
          tone="warning"
          message={online ? error && failureText(t, error) : t('common.needsNetwork')}
        />
        {isLoading && <Loading />}
        {members && (
          <Group>
            {members.map((member) => (
              <GroupRow
                key={member.userId}
                icon="user"
                label={
                  member.userId === farm.userId
                    ? t('members.you', { name: member.displayName })
                    : member.displayName
                }
                value={t(`common.roles.${member.role}`)}
                detail={[member.email, positionsOf(member)].filter(Boolean).join(' · ')}
                onPress={owns && ready ? () => manage(member) : undefined}
              />
            ))}
          </Group>
        )}
        {invites.open.length > 0 && (
          <Group caption={t('members.openInvites')}>
            {invites.open.map((invite) => (
              <GroupRow
                key={invite.code}
                icon="mail"
                label={invite.code}
                value={t(`common.roles.${invite.role}`)}
                detail={positionsOf(invite)}
                onPress={() => invites.show(invite)}
              />
            ))}
          </Group>
        )}
        <Button
          kind="danger"
          label={t('members.leave')}
          disabled={!ready || !members}
          onPress={leave}
        />
      </Page>
    </Screen>
  );
}
