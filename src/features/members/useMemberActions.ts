import { ask, confirm } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import type { Member } from '@/domain/farm';
import { manages, ROLES, type Role } from '@/domain/roles';
import { hidesPositions } from '@/domain/secrets';
import { explain, explainFailure } from '@/parts/sync';
import { useFarm } from '@/stores/farm';
import { useQuitFarm } from '@/stores/useQuitFarm';
import { useWorkspace } from '@/stores/workspace';

import { useTeamRequest } from './useTeamRequest';

export function useMemberActions(members: readonly Member[]) {
  const t = useT();
  const farm = useFarm();
  const { local, syncNow } = useWorkspace();
  const request = useTeamRequest();
  const { leaveFarm } = useQuitFarm();
  const isLastOwner =
    farm.role === 'owner' &&
    !members.some(({ role, userId }) => role === 'owner' && userId !== farm.userId);
  const refuseLastOwner = () => explain(t('members.notChanged'), t('problems.lastOwner'));

  /** Asks first whenever the farm gains or loses an Owner. */
  async function agreesTo(role: Role, { userId, displayName: name, role: was }: Member) {
    if (role !== 'owner' && was !== 'owner') return true;
    const change = role === 'owner' ? 'promote' : userId === farm.userId ? 'stepDown' : 'demote';
    return confirm({
      title: t(`members.${change}Title`, { name }),
      message: t(`members.${change}Warning`),
      action: t(`members.make.${role}`),
      destructive: true,
    });
  }

  async function remove({ userId, displayName: name, role }: Member) {
    const sure = await confirm({
      title: t('members.removeTitle', { name }),
      message: [
        t('members.removeWarning'),
        ...(role === 'owner' ? [t('members.invitesCancelled')] : []),
      ].join(' '),
      action: t('members.remove'),
      destructive: true,
    });
    if (sure) await request('DELETE', `/members/${userId}`);
  }

  async function manage(member: Member) {
    const isSelf = member.userId === farm.userId;
    const hidden = hidesPositions(member);
    const answer = await ask<Role | 'positions' | 'remove' | null>({
      title: member.displayName,
      message: t('members.rolesExplained'),
      answers: [
        ...ROLES.filter((role) => role !== member.role).map((role) => ({
          value: role,
          label: t(`members.make.${role}`),
        })),
        ...(manages(member.role)
          ? []
          : [
              {
                label: t(hidden ? 'members.showPositions' : 'members.hidePositions'),
                value: 'positions',
              } as const,
            ]),
        ...(isSelf
          ? []
          : [{ label: t('members.remove'), value: 'remove', kind: 'danger' } as const]),
        { label: t('common.cancel'), value: null, kind: 'quiet' },
      ],
    });
    if (!answer) return;
    if (answer === 'remove') return remove(member);
    if (answer === 'positions')
      return request('PATCH', `/members/${member.userId}`, { seesPositions: hidden });
    if (isSelf && isLastOwner) return refuseLastOwner();
    if (!(await agreesTo(answer, member))) return;
    // What waits may need the role that is being given up.
    if (isSelf) await syncNow();
    await request('PATCH', `/members/${member.userId}`, { role: answer });
  }

  async function leave() {
    if (isLastOwner) return refuseLastOwner();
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
    if (sure)
      await leaveFarm().catch((error: unknown) => explainFailure(t('members.notChanged'), error));
  }

  return { manage, leave };
}
