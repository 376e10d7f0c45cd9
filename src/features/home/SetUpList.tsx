import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Group, GroupRow } from '@/components/Group';
import { useT } from '@/core/i18n';
import { dayOf, daysBetween, seasonOf, seasonRange } from '@/domain/calendar';
import { manages } from '@/domain/roles';
import { useFarm, useToday } from '@/stores/farm';
import { membersQuery } from '@/stores/queries';
import { useDays, useFarmStatus, useRows } from '@/stores/rows';
import { useSettings } from '@/stores/settings';
import { useWorkspace } from '@/stores/workspace';

/** After this, a farm that logs finds has chosen to go without the rest. */
const NEW_FOR_DAYS = 30;

const hide = (farmId: string) =>
  useSettings.setState(({ setUpHidden }) => ({ setUpHidden: [...setUpHidden, farmId] }));

/** What a new farm has left to set up. Each row goes once it is done. */
export function SetUpList() {
  const t = useT();
  const { id, role, createdAt, timeZone, seasonStartMonth } = useFarm();
  const today = useToday();
  const [plots, dogs, days] = [useRows('plots'), useRows('dogs'), useDays('harvests')];
  const { data: members } = useQuery(membersQuery(useWorkspace().api, id));
  const isHidden = useSettings(({ setUpHidden }) => setUpHidden.includes(id));
  const isKnown = useFarmStatus() === 'complete';

  const seasonStart = seasonRange(seasonOf(today, seasonStartMonth), seasonStartMonth).from;
  const steps = [
    {
      key: 'plots',
      icon: 'land-plot',
      to: '/plots',
      left: !plots.some(({ polygon }) => polygon.length > 0),
    },
    { key: 'dogs', icon: 'paw-print', to: '/dogs/new', left: dogs.length === 0 },
    {
      key: 'seasons',
      icon: 'chart-column',
      to: '/import/new?into=harvests',
      left: (days.at(-1)?.day ?? today) >= seasonStart,
    },
    { key: 'crew', icon: 'users', to: '/members', left: role === 'owner' && members?.length === 1 },
  ] as const;
  const left = steps.filter((step) => step.left);
  const isNew =
    days.length === 0 || daysBetween(dayOf(Date.parse(createdAt), timeZone), today) <= NEW_FOR_DAYS;
  if (!manages(role) || !isKnown || !isNew || isHidden || left.length === 0) return null;

  return (
    <View>
      <Group caption={t('importing.setUp.title')}>
        {left.map(({ key, icon, to }) => (
          <GroupRow
            key={key}
            icon={icon}
            label={t(`importing.setUp.${key}`)}
            onPress={() => router.push(to)}
          />
        ))}
      </Group>
      <Button kind="quiet" label={t('importing.setUp.hide')} onPress={() => hide(id)} />
    </View>
  );
}
