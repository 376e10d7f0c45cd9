import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Platform, Share } from 'react-native';

import { ask } from '@/components/Dialog';
import { showToast } from '@/components/Toast';
import { now } from '@/core/clock';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { inviteLink } from '@/domain/addresses';
import { dayOf } from '@/domain/calendar';
import type { Invite } from '@/domain/farm';
import { manages, ROLES } from '@/domain/roles';
import { hidesPositions } from '@/domain/secrets';
import { newId } from '@/services/ids';
import { useFarm } from '@/stores/farm';
import { useWorkspace } from '@/stores/workspace';

import { TEAM_POLL_MS, useTeamRequest } from './useTeamRequest';

const canShare = () => Platform.OS !== 'web' || 'share' in navigator;

export function useInvites() {
  const t = useT();
  const format = useFormat();
  const farm = useFarm();
  const { api, server } = useWorkspace();
  const request = useTeamRequest();
  const { data } = useQuery({
    queryKey: ['invites', farm.id],
    queryFn: () => api<{ invites: Invite[] }>('GET', `/farms/${farm.id}/invites`),
    enabled: farm.role === 'owner',
    refetchInterval: TEAM_POLL_MS,
    // Offline, the list can be days old.
    select: ({ invites }) => invites.filter(({ expiresAt }) => Date.parse(expiresAt) > now()),
  });

  async function show(invite: Invite) {
    const { code, role, expiresAt } = invite;
    const date = format.day(dayOf(Date.parse(expiresAt), farm.timeZone));
    const answer = await ask<string>({
      title: code,
      message: [
        t(`members.admits.${role}`, { date }),
        t(hidesPositions(invite) ? 'members.willNotSee' : 'members.willSee'),
      ].join(' '),
      answers: [
        { label: t('phone.invite.show'), value: 'link', kind: 'primary' },
        { label: t('members.copy'), value: 'copy' },
        ...(canShare() ? [{ label: t('members.share'), value: 'share' }] : []),
        { label: t('members.revoke'), value: 'revoke', kind: 'danger' },
        { label: t('common.close'), value: 'close', kind: 'quiet' },
      ],
    });
    if (answer === 'link') router.push({ pathname: '/invite', params: { code } });
    if (answer === 'copy') {
      const copied = await setStringAsync(code).catch(() => false);
      showToast(t(copied ? 'members.copied' : 'members.notCopied'));
    }
    if (answer === 'share') {
      const message = [
        t('members.inviteText', { farm: farm.name, code }),
        inviteLink(server, code),
      ].join('\n');
      // A browser rejects when its share sheet is dismissed.
      await Share.share({ message }).catch(() => undefined);
    }
    if (answer === 'revoke') await request('DELETE', `/invites/${code}`);
  }

  async function create() {
    const wanted = await ask<Pick<Invite, 'role' | 'seesPositions'> | null>({
      title: t('members.inviteAs'),
      message: t('members.rolesExplained'),
      answers: [
        ...ROLES.map((role) => ({ value: { role }, label: t(`common.roles.${role}`) })),
        ...ROLES.filter((role) => !manages(role)).map((role) => ({
          value: { role, seesPositions: false },
          label: t('members.withoutPositions', { role: t(`common.roles.${role}`) }),
        })),
        { label: t('common.cancel'), value: null, kind: 'quiet' },
      ],
    });
    const invite =
      wanted && (await request<Invite>('POST', '/invites', { ...wanted, requestId: newId() }));
    if (invite) await show(invite);
  }

  return { open: farm.role === 'owner' ? (data ?? []) : [], show, create };
}
