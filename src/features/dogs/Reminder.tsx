import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EntryRow } from '@/components/EntryRow';
import { showToast, toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';
import { manages } from '@/domain/roles';
import { useFarm } from '@/stores/farm';
import { useRepository } from '@/stores/rows';

import { CARE_ICONS, type DueItem } from './care';
import { DueText } from './DueText';

interface Props {
  due: DueItem;
  title: string;
  onPress?: () => void;
}

/** Care that is due, and the two ways to be rid of it. */
export function Reminder({ due, title, onPress }: Props) {
  const t = useT();
  const { role } = useFarm();
  const events = useRepository('careEvents');

  async function dismiss() {
    await events.update(due, { dismissed: true });
    showToast(t('dogs.dismissed'), () =>
      events.update({ ...due, dismissed: true }, { dismissed: due.dismissed }),
    );
  }

  return (
    <View role="group" aria-label={title} className="gap-1">
      <EntryRow icon={CARE_ICONS[due.kind]} title={title} chips={[due.product]} onPress={onPress}>
        <DueText day={due.nextDueDate} />
      </EntryRow>
      {manages(role) && (
        <View className="flex-row flex-wrap justify-end gap-x-2 pb-2">
          <Button
            kind="quiet"
            label={t('dogs.dismiss')}
            onPress={() => dismiss().catch(toastFailure)}
          />
          <Button
            kind="outline"
            icon="check"
            label={t('dogs.done')}
            onPress={() =>
              router.push({ pathname: '/care/new', params: { dogId: due.dogId, settles: due.id } })
            }
          />
        </View>
      )}
    </View>
  );
}
