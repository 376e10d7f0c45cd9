import { useQuery } from '@tanstack/react-query';

import { Button } from '@/components/Button';
import { ask, confirm } from '@/components/Dialog';
import { Loading } from '@/components/EmptyState';
import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import { failureText } from '@/core/problemText';
import type { Member } from '@/domain/farm';
import { ROLES } from '@/domain/roles';
import { useFarm } from '@/stores/farm';
import { usePresence } from '@/stores/presence';
import { membersQuery } from '@/stores/queries';
import { useWorkspace } from '@/stores/workspace';

import { useInvites } from './useInvites';
import { useTeamRequest } from './useTeamRequest';

export function MembersScreen() {
  const t = useT();
  const farm = useFarm();
  const online = usePresence((presence) => presence.online);
  const { data: members, error, isLoading } = useQuery(membersQuery(useWorkspace().api, farm.id));
  const request = useTeamRequest();
  const invites = useInvites();
  const owns = farm.role === 'owner';

  async function remove(userId: string, title: string, action: string) {
    if (await confirm({ title, action, message: t('members.entriesStay'), destructive: true }))
      await request('DELETE', `/members/${userId}`);
  }

  async function manage({ userId, displayName: name, role }: Member) {
    const answer = await ask<string>({
      title: name,
      message: t('members.rolesExplained'),
      answers: [
        ...ROLES.filter((value) => value !== role).map((value) => ({
          value,
          label: t('members.makeRole', { role: t(`common.roles.${value}`) }),
        })),
        ...(userId === farm.userId
          ? []
          : [{ label: t('members.remove'), value: 'remove', kind: 'danger' as const }]),
        { label: t('common.cancel'), value: '', kind: 'quiet' },
      ],
    });
    if (answer === 'remove')
      await remove(userId, t('members.removeTitle', { name }), t('members.remove'));
    else if (answer) await request('PATCH', `/members/${userId}`, { role: answer });
  }

  return (
    <Screen
      title={t('members.title')}
      dock={
        owns && (
          <Button
            icon="plus"
            label={t('members.invite')}
            disabled={!online}
            onPress={invites.create}
          />
        )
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
                onPress={owns ? () => manage(member) : undefined}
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
                onPress={() => invites.show(invite)}
              />
            ))}
          </Group>
        )}
        <Button
          kind="danger"
          label={t('members.leave')}
          disabled={!online}
          onPress={() =>
            remove(farm.userId, t('members.leaveTitle', { name: farm.name }), t('members.leave'))
          }
        />
      </Page>
    </Screen>
  );
}
