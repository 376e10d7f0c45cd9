import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useHeldSave } from '@/components/form/heldSaves';
import { Segments } from '@/components/form/Segments';
import { useFormActions } from '@/components/form/useFormActions';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { GrowsLess } from '@/components/Text';
import { useT } from '@/core/i18n';
import { GRADES } from '@/domain/rows';

import { Keypad } from './Keypad';
import { KeypadLayout, useRoom } from './KeypadLayout';
import { StatusStrip, type Status } from './StatusStrip';
import type { FindForm } from './useFindForm';
import { useStayAwake } from './useStayAwake';
import { WeightField } from './WeightField';

interface Step {
  label: string;
  act: () => Promise<unknown>;
  /** Closes the form if `act` resolves to anything truthy. */
  leaves?: boolean;
}

/** Runs a step as the form's own buttons do: one at a time, showing why it failed. */
export type Take = (step: Omit<Step, 'label'>) => void;

interface Props {
  title: string;
  /** In the header. */
  actions?: (take: Take) => ReactNode;
  /** Under the header, for a mode that must not be overlooked. */
  banner?: ReactNode;
  form: FindForm;
  bag?: string | null | undefined;
  changed: boolean;
  onDiscard?: () => unknown;
  status: Status;
  /** The wide button, which Enter presses too. */
  main: Step;
  side?: Step | undefined;
  /** The key beside the zero. */
  corner?: Step | undefined;
  /** The lines that say where, when and with what. */
  children: ReactNode;
}

/** The one screen on which a find is typed, weighed later or corrected. */
export function FindScreen(props: Props) {
  const { title, actions, banner, form, status, main, side, corner, children } = props;
  const t = useT();
  const sideways = useRoom() === 'sideways';
  const { run, finish, failure } = useFormActions(props.changed, props.onDiscard);
  const take: Take = ({ act, leaves }) => void (leaves ? finish(act) : run(act));
  const press = useHeldSave((key: 'main' | 'side' | 'corner') => props[key] && take(props[key]));
  const { grade, isTotal } = form.find;
  useStayAwake();

  return (
    <Screen kind="modal" title={title} wide={sideways} actions={actions?.(take)}>
      {!sideways && <GrowsLess>{banner}</GrowsLess>}
      <KeypadLayout
        entryId={form.find.id}
        display={
          <View className="gap-1">
            <GrowsLess>
              {/* Above the keys it would push their last row off the screen. */}
              {sideways && banner}
              <Notice tone="danger" message={form.error ?? failure} />
            </GrowsLess>
            <WeightField form={form} bag={props.bag} onEnter={() => press('main')} />
          </View>
        }
        keypad={
          <Keypad
            onKey={(digit) => form.send({ type: 'digit', digit })}
            onErase={() => form.send({ type: 'erase' })}
            corner={corner && { label: corner.label, onPress: () => press('corner') }}
          />
        }
        buttons={
          <GrowsLess>
            {side && (
              <Button
                kind="secondary"
                className={sideways ? 'grow' : 'max-w-[45%] grow'}
                label={side.label}
                onPress={() => press('side')}
              />
            )}
            <Button className="shrink grow-[2]" label={main.label} onPress={() => press('main')} />
          </GrowsLess>
        }
      >
        <StatusStrip status={status} run={run} />
        <Segments
          tight
          label={t('harvest.grade')}
          options={[
            ...GRADES.map((value) => ({ value, label: t(`common.grades.${value}`) })),
            ...(isTotal || grade === null ? [{ value: null, label: t('common.grades.none') }] : []),
          ]}
          value={grade}
          onChange={(chosen) => form.send({ type: 'edit', details: { grade: chosen } })}
        />
        <View className="overflow-hidden rounded-control border border-line">{children}</View>
      </KeypadLayout>
    </Screen>
  );
}
