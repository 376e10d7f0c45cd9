import { router } from 'expo-router';
import { View } from 'react-native';

import { EntryRow } from '@/components/EntryRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import { manages } from '@/domain/roles';
import { useFarm } from '@/stores/farm';
import { useRows } from '@/stores/rows';

import type { Plan } from './plan';

/** The file names them all. */
const SHOWN = 10;

/** The latest treatments that the register will flag, each a tap from being completed. */
export function IncompleteTreatments({ incomplete }: Required<Pick<Plan, 'incomplete'>>) {
  const t = useT();
  const format = useFormat();
  const { timeZone, role } = useFarm();
  const count = incomplete.length;
  const plots = useRows('plots').filter(
    ({ id, reference, hostSpecies }) =>
      manages(role) &&
      !(reference && hostSpecies) &&
      incomplete.some(({ treatment }) => treatment.plotId === id),
  );
  return (
    <View className="gap-2">
      <Notice tone="warning" message={count > 0 && t('exporting.register.incomplete', { count })} />
      {plots.slice(0, SHOWN).map(({ id, name }) => (
        <EntryRow
          key={id}
          icon="land-plot"
          title={name}
          onPress={() => router.push({ pathname: '/plots/[id]/edit', params: { id } })}
        >
          <Text variant="secondary">{t('exporting.register.fromPlot')}</Text>
        </EntryRow>
      ))}
      {incomplete
        .slice(-SHOWN)
        .reverse()
        .map(({ treatment: { id, values, occurredAt }, lacks }) => (
          <EntryRow
            key={id}
            icon="spray-can"
            title={String(values.product ?? '')}
            aside={format.day(dayOf(occurredAt, timeZone))}
            onPress={() => router.push({ pathname: '/activities/[id]', params: { id } })}
          >
            <Text variant="secondary">
              {t('common.labelled', { label: t('exporting.register.lacks'), value: lacks })}
            </Text>
          </EntryRow>
        ))}
      <Notice message={t('exporting.register.disclaimer')} />
    </View>
  );
}
