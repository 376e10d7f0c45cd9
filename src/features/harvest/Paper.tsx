import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { focusFaultyClock } from '@/components/form/ClockInput';
import { DayField } from '@/components/form/DateFields';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { now } from '@/core/clock';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { addDays, instantAt, timeOf, type Day } from '@/domain/calendar';
import { useFarm, useToday } from '@/stores/farm';

import { useTimeCheck } from './useTimeCheck';

interface Props {
  onStart: (time: number) => void;
  onClose: () => void;
}

/** The way into copying from paper. */
export function PaperSheet({ onStart, onClose }: Props) {
  const t = useT();
  const timeCheck = useTimeCheck();
  const { timeZone } = useFarm();
  const today = useToday();
  const [day, setDay] = useState(() => addDays(today, -1));
  const [clock] = useState(() => timeOf(now(), timeZone));
  // A notebook seldom has the hour. Noon stays on its day, unless today has not got that far.
  const time = instantAt(day, day === today && clock < '12:00' ? clock : '12:00', timeZone);

  async function start() {
    if (!focusFaultyClock() && (await timeCheck.passes(time, null))) onStart(time);
  }

  return (
    <Sheet
      title={t('finds.paper')}
      onClose={onClose}
      dock={<Button label={t('finds.startPaper')} onPress={start} />}
    >
      <Page>
        <DayField
          label={t('common.date')}
          value={day}
          error={timeCheck.problemOf(time, null)}
          onChange={(picked) => picked && setDay(picked)}
        />
        <Notice message={t('finds.paperHint')} />
      </Page>
    </Sheet>
  );
}

/** The form's only dark band, for as long as finds go to another day than the clock's. */
export function PaperBanner({ day, onStop }: { day: Day; onStop: () => void }) {
  const t = useT();
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-2 bg-ink pl-4 pr-2">
      <Icon name="notebook-text" size={20} colour="page" />
      <Text variant="label" tone="page" className="flex-1">
        {t('finds.fromPaper', { day: format.day(day) })}
      </Text>
      <Button kind="outline" className="my-0.5" label={t('finds.stopPaper')} onPress={onStop} />
    </View>
  );
}
