import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { Segments } from '@/components/form/Segments';
import { useFormActions } from '@/components/form/useFormActions';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import { GRADES } from '@/domain/rows';

import { DetailsLine } from './DetailsLine';
import { Keypad } from './Keypad';
import { PositionLine } from './PositionLine';
import { StatusStrip, type Status } from './StatusStrip';
import type { FindForm } from './useFindForm';
import { useStayAwake } from './useStayAwake';
import { WeightField } from './WeightField';

/** From this window height there is room to spread out. */
const TALL = 740;

interface Step {
  label: string;
  act: () => Promise<unknown>;
  /** Closes the form if `act` resolves to anything truthy. */
  leaves?: boolean;
}

interface Props {
  title: string;
  /** In the header, beside the title. */
  tally?: ReactNode;
  form: FindForm;
  isNew?: boolean;
  changed: boolean;
  onDiscard?: () => unknown;
  status: Status;
  /** The wide button, which Enter presses too. */
  main: Step;
  side?: Step | undefined;
  /** The key beside the zero. */
  corner?: Step;
  trash?: Step;
}

/** The one screen on which a find is typed, weighed later or corrected. */
export function FindScreen(props: Props) {
  const { title, tally, form, isNew = false, status, main, side, corner, trash } = props;
  const t = useT();
  const tall = useWindowDimensions().height >= TALL;
  const { run, finish, failure } = useFormActions(props.changed, props.onDiscard);
  const take = ({ act, leaves }: Step) => void (leaves ? finish(act) : run(act));
  const error = form.error ?? failure;
  useStayAwake();

  return (
    <Screen
      kind="modal"
      title={title}
      actions={
        <>
          {tally}
          {trash && <IconButton icon="trash" label={trash.label} onPress={() => take(trash)} />}
        </>
      }
      dock={
        <View className="flex-row gap-2">
          {side && (
            <Button
              kind="secondary"
              className="max-w-[45%] grow"
              label={side.label}
              onPress={() => take(side)}
            />
          )}
          <Button className="shrink grow-[2]" label={main.label} onPress={() => take(main)} />
        </View>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`grow justify-end px-4 ${tall ? 'gap-3 pt-3' : 'gap-1 pt-1.5'}`}
      >
        <View className="min-h-12 justify-center">
          {error ? (
            <Notice tone="danger" message={error} />
          ) : (
            <StatusStrip status={status} run={run} />
          )}
        </View>
        <WeightField form={form} tall={tall} onEnter={() => take(main)} />
        <Segments
          tight
          label={t('harvest.grade')}
          options={GRADES.map((value) => ({ value, label: t(`common.grades.${value}`) }))}
          value={form.find.grade}
          onChange={(grade) => form.change({ grade })}
        />
        <View className="overflow-hidden rounded-control border border-line">
          <PositionLine form={form} />
          <DetailsLine form={form} isNew={isNew} />
        </View>
        <Keypad
          onType={form.typeWeight}
          corner={corner && { label: corner.label, onPress: () => take(corner) }}
        />
      </ScrollView>
    </Screen>
  );
}
