import { router } from 'expo-router';
import { View } from 'react-native';

import { Heading } from '@/components/Group';
import { useT } from '@/core/i18n';
import { addDays } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { useToday } from '@/stores/farm';
import { useRows } from '@/stores/rows';

import { dueItems } from './care';
import { Reminder } from './Reminder';

export function CareDue() {
  const t = useT();
  const today = useToday();
  const horizon = addDays(today, LIMITS.dueSoonDays);
  const names = new Map(
    useRows('dogs')
      .filter(({ active }) => active)
      .map(({ id, name }) => [id, name]),
  );
  const items = dueItems(useRows('careEvents'), today).filter(
    ({ dogId, nextDueDate }) => names.has(dogId) && nextDueDate <= horizon,
  );
  if (items.length === 0) return null;
  return (
    <View className="gap-2">
      <Heading>{t('dogs.careDue')}</Heading>
      {items.map((due) => (
        <Reminder
          key={due.id}
          due={due}
          title={`${names.get(due.dogId)} · ${t(`dogs.kinds.${due.kind}`)}`}
          onPress={() => router.push(`/dogs/${due.dogId}`)}
        />
      ))}
    </View>
  );
}
