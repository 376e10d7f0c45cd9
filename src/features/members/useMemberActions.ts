import { ask, confirm } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import type { Member } from '@/domain/farm';
import { ROLES, type Role } from '@/domain/roles';
import { useFarm } from '@/stores/farm';
import { useWorkspace } from '@/stores/workspace';

import { useTeamRequest } from './useTeamRequest';

export function useMemberActions() {
  const t = useT();
  const farm = useFarm();
  const { local, syncNow } = useWorkspace();
  const request = useTeamRequest();

  async function remove({ userId, displayName: name }: Member) {
    const sure = await confirm({
      title: t('members.removeTitle', { name }),
      message: t('members.removeWarning'),
      action: t('members.remove'),
      destructive: true,
    });
    if (sure) await request('DELETE', `/members/${userId}`);
  }

  async function manage(member: Member) {
    const isSelf = member.userId === farm.userId;
    const answer = await ask<Role | 'remove' | null>({
      title: member.displayName,
      message: t('members.rolesExplained'),
      answers: [
        ...ROLES.filter((role) => role !== member.role).map((role) => ({
          value: role,
          label: t(`members.make.${role}`),
        })),
        ...(isSelf
          ? []
          : [{ label: t('members.remove'), value: 'remove', kind: 'danger' } as const]),
        { label: t('common.cancel'), value: null, kind: 'quiet' },
      ],
    });
    if (!answer) return;
    if (answer === 'remove') return remove(member);
    // What waits may need the role that is being given up.
    if (isSelf) await syncNow();
    await request('PATCH', `/members/${member.userId}`, { role: answer });
  }

  async function leave() {
    const { queue } = local;
    const countUnsent = () =>
      queue.list().filter(({ farmId, state }) => farmId === farm.id && state === 'waiting').length;
    if (countUnsent() > 0) await syncNow();
    const count = countUnsent();
    const sure = await confirm({
      title: t('members.leaveTitle', { name: farm.name }),
      message: count > 0 ? t('members.leaveUnsent', { count }) : t('members.leaveWarning'),
      action: t('members.leave'),
      destructive: true,
    });
    if (sure) await request('DELETE', `/members/${farm.userId}`);
  }

  return { manage, leave };
}
