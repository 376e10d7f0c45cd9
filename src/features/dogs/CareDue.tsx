import { router } from 'expo-router';
import { View } from 'react-native';

import { EntryRow } from '@/components/EntryRow';
import { Heading } from '@/components/Group';
import { useT } from '@/core/i18n';
import { addDays } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { useToday } from '@/stores/farm';
import { useRows } from '@/stores/rows';

import { CARE_ICONS, dueItems } from './care';
import { DueText } from './DueText';

export function CareDue() {
  const t = useT();
  const horizon = addDays(useToday(), LIMITS.dueSoonDays);
  const names = new Map(
    useRows('dogs')
      .filter(({ active }) => active)
      .map(({ id, name }) => [id, name]),
  );
  const items = dueItems(useRows('careEvents')).filter(
    ({ dogId, nextDueDate }) => names.has(dogId) && nextDueDate <= horizon,
  );
  if (items.length === 0) return null;
  return (
    <View className="gap-2">
      <Heading>{t('dogs.careDue')}</Heading>
      {items.map(({ id, dogId, kind, product, nextDueDate }) => (
        <EntryRow
          key={id}
          icon={CARE_ICONS[kind]}
          title={`${names.get(dogId)} · ${t(`dogs.kinds.${kind}`)}`}
          chips={[product]}
          onPress={() => router.push(`/dogs/${dogId}`)}
        >
          <DueText day={nextDueDate} />
        </EntryRow>
      ))}
    </View>
  );
}
