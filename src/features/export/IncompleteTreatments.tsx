import { router } from 'expo-router';
import { View } from 'react-native';

import { EntryRow } from '@/components/EntryRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import { useFarm } from '@/stores/farm';

import type { Plan } from './plan';

/** The file names them all. */
const SHOWN = 10;

/** The latest treatments that the register will flag, each a tap from being completed. */
export function IncompleteTreatments({ incomplete }: Required<Pick<Plan, 'incomplete'>>) {
  const t = useT();
  const format = useFormat();
  const { timeZone } = useFarm();
  const count = incomplete.length;
  return (
    <View className="gap-2">
      <Notice tone="warning" message={count > 0 && t('exporting.register.incomplete', { count })} />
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
