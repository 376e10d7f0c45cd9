import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { useAnnouncement } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useAction } from '@/components/useAction';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';
import { canCreate } from '@/domain/roles';
import { harvestTotal } from '@/domain/totals';
import { Allowed } from '@/features/farm-parts';
import { useFarm, useToday } from '@/stores/farm';
import { useDays } from '@/stores/rows';

import { FindFields } from './FindFields';
import { useFindDraft } from './useFindDraft';
import { useRun, type LastSaved } from './useRun';

function RunStatus({ last, onUndo }: { last: LastSaved | undefined; onUndo: () => unknown }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { count, grams } = harvestTotal(useDays('harvests').filter(({ day }) => day === today));
  useAnnouncement(last?.message);
  return (
    <View className="flex-row items-center gap-2">
      <View role="status" className="flex-1">
        <Text variant="label">
          {t('harvest.todaySoFar', {
            finds: t('common.finds', { count }),
            weight: format.grams(grams),
          })}
        </Text>
        {last && <Text variant="caption">{last.message}</Text>}
      </View>
      {last && <Button kind="outline" label={t('common.undo')} onPress={onUndo} />}
    </View>
  );
}

/** A browser may refuse to keep the screen on. */
function keepAwake() {
  const awake = activateKeepAwakeAsync().catch(() => undefined);
  return () => void awake.then(() => deactivateKeepAwake()).catch(() => undefined);
}

function Run() {
  const t = useT();
  const { form, last, save, undo, weighLater } = useRun();
  const { changed, drop } = useFindDraft(form);
  const release = useLeaveGuard(changed, () => drop());
  const { run, failure } = useAction();
  useEffect(keepAwake, []);

  async function saveAndLeave() {
    const message = await save();
    if (!message) return;
    showToast(message);
    release();
    goBack();
  }

  return (
    <Screen
      kind="modal"
      title={t('harvest.title')}
      dock={
        <View className="flex-row gap-2">
          <Button
            kind="secondary"
            className="flex-1"
            label={t('common.save')}
            onPress={() => run(saveAndLeave)}
          />
          <Button className="flex-[2]" label={t('harvest.saveAndNext')} onPress={() => run(save)} />
        </View>
      }
    >
      <FindFields
        form={form}
        failure={failure}
        onEnter={() => void run(save)}
        status={<RunStatus last={last} onUndo={() => run(undo)} />}
        corner={
          <Button
            kind="secondary"
            className="grow"
            label={t('harvest.weighLater')}
            onPress={() => run(weighLater)}
          />
        }
      />
    </Screen>
  );
}

export function NewFindScreen() {
  const t = useT();
  return (
    <Allowed when={canCreate(useFarm().role, 'harvests')} title={t('harvest.title')}>
      <Run />
    </Allowed>
  );
}
