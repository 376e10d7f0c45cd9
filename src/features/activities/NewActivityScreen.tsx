import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { showToast } from '@/components/Toast';
import { now } from '@/core/clock';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { returnToTab } from '@/core/navigation';
import { dayOf, instantAt, isDay, timeOf } from '@/domain/calendar';
import { canCreate } from '@/domain/roles';
import type { Activity } from '@/domain/rows';
import { Absent, Allowed, useKeptForm } from '@/parts/farm';
import { newId } from '@/services/ids';
import { useFarm } from '@/stores/farm';
import { useRepository, useRow } from '@/stores/rows';

import { ActivityFields } from './ActivityFields';
import { ChangeTypeButton } from './ChangeTypeButton';
import { ChooseTypeScreen } from './ChooseTypeScreen';
import { ACTIVITY_DRAFT, inputsOf, stillOffered, type ActivityFormValues } from './formValues';
import { useActivityTypes, type TypeInfo } from './useActivityTypes';
import { useCheckedForm } from './useCheckedForm';

interface Props {
  type: TypeInfo;
  day: string | undefined;
  /** The entry that "Log again" copies. */
  source: Activity | undefined;
}

function NewActivityForm({ type, day, source }: Props) {
  const t = useT();
  const format = useFormat();
  const { timeZone } = useFarm();
  const repository = useRepository('activities');
  const sourcePlot = useRow('plots', source?.plotId);
  const savedIds = useRef<string[]>([]);
  // A failed save may have stored some of the entries, which the next try must not double.
  const furtherIds = useRef<string[]>([]);
  const form = useKeptForm({
    kind: ACTIVITY_DRAFT.name,
    about: { typeId: type.id, sourceId: source?.id ?? null },
    // A copy gives way only to its own draft, as when the page is reloaded.
    resumes: ({ typeId, sourceId }) => typeId === type.id && (!source || sourceId === source.id),
    fresh: (): ActivityFormValues => ({
      ...inputsOf(stillOffered(type, source?.values ?? {}), format.decimalMark),
      occurredAt: isDay(day) ? instantAt(day, timeOf(now(), timeZone), timeZone) : now(),
      plotIds: sourcePlot?.deletedAt === null ? [sourcePlot.id] : [],
      notes: source?.notes ?? '',
    }),
  });
  const { check, fault } = useCheckedForm(type, form);
  const { plotIds, occurredAt, notes } = form.values;

  async function save() {
    const values = check();
    if (!values) return false;
    while (furtherIds.current.length < plotIds.length - 1) furtherIds.current.push(newId());
    const entries = (plotIds.length > 0 ? plotIds : [null]).map((plotId, index) => ({
      id: furtherIds.current[index - 1] ?? form.id,
      typeId: type.id,
      plotId,
      occurredAt,
      values,
      notes,
    }));
    await repository.create(...entries);
    savedIds.current = entries.map(({ id }) => id);
    showToast(t('activities.saved', { count: entries.length }));
    return true;
  }

  // Home lists only the latest few entries, so the Log is where any entry can be shown.
  const showInLog = () =>
    returnToTab({ pathname: '/log', params: { saved: savedIds.current.join('_') } });

  function changeType(typeId: string) {
    form.setErrors({});
    router.setParams({ type: typeId });
  }

  return (
    <FormScreen
      title={type.name}
      form={form}
      onSave={save}
      afterSave={showInLog}
      resumedMessage={t('activities.resumed', { day: format.day(dayOf(occurredAt, timeZone)) })}
      actions={<ChangeTypeButton typeId={type.id} onChange={changeType} />}
    >
      <ActivityFields type={type} form={form} fault={fault} isNew />
    </FormScreen>
  );
}

export function NewActivityScreen() {
  const t = useT();
  const { role } = useFarm();
  const params = useLocalSearchParams<{ type?: string; day?: string; copy?: string }>();
  const type = useActivityTypes().get(params.type ?? '');
  const source = useRow('activities', params.copy);
  if (!params.type) return <ChooseTypeScreen />;
  if (!type || (params.copy && !source)) return <Absent title={t('activities.title')} />;
  return (
    <Allowed when={canCreate(role, 'activities')} title={type.name}>
      <NewActivityForm type={type} day={params.day} source={source} />
    </Allowed>
  );
}
