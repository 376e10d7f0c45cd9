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
import { useDays, useRepository, useRow, useRowsById } from '@/stores/rows';
import { useSettings } from '@/stores/settings';

import { ActivityFields } from './ActivityFields';
import { ChangeTypeButton } from './ChangeTypeButton';
import { ChooseTypeScreen } from './ChooseTypeScreen';
import { ACTIVITY_DRAFT, inputsOf, stillOffered, type ActivityFormValues } from './formValues';
import { wholeWork, withoutWholeArea } from './severalPlots';
import { useActivityForm } from './useActivityForm';
import { useActivityTypes, type TypeInfo } from './useActivityTypes';
import { isIrrigation, waterInputFor } from './water';

type Params = Partial<Record<'type' | 'day' | 'copy' | 'plot' | 'tree', string>>;

interface Props {
  type: TypeInfo;
  params: Params;
  /** The entry that "Log again" copies. */
  source: Activity | undefined;
}

function useFreshValues({ type, params: { day, plot, tree }, source }: Props) {
  const format = useFormat();
  const { timeZone } = useFarm();
  const days = useDays('activities');
  const plots = useRowsById('plots');
  return (): ActivityFormValues => {
    const sourceDay = source && days.find((one) => one.day === dayOf(source.occurredAt, timeZone));
    const { plotIds, values, shared } = source
      ? wholeWork(type, source, sourceDay?.rows ?? [])
      : { plotIds: plot ? [plot] : [], values: {}, shared: false };
    return {
      ...inputsOf(
        stillOffered(type, withoutWholeArea(type, values, plots.get(source?.plotId ?? ''))),
        format,
      ),
      occurredAt: isDay(day) ? instantAt(day, timeOf(now(), timeZone), timeZone) : now(),
      plotIds: plotIds.filter((id) => plots.get(id)?.deletedAt === null),
      shared,
      waterInput: waterInputFor(values, useSettings.getState().waterInput),
      tree: tree ?? source?.tree ?? '',
      notes: source?.notes ?? '',
      photos: null,
    };
  };
}

function NewActivityForm(props: Props) {
  const { type, source } = props;
  const t = useT();
  const format = useFormat();
  const { timeZone } = useFarm();
  const repository = useRepository('activities');
  const savedIds = useRef<string[]>([]);
  // A failed save may have stored some of the entries, which the next try must not double.
  const furtherIds = useRef<string[]>([]);
  const form = useKeptForm({
    kind: ACTIVITY_DRAFT.name,
    about: { typeId: type.id, sourceId: source?.id ?? null },
    // A copy gives way only to its own draft, as when the page is reloaded.
    resumes: ({ typeId, sourceId }) => typeId === type.id && (!source || sourceId === source.id),
    fresh: useFreshValues(props),
  });
  const activity = useActivityForm(type, form);
  const { occurredAt, waterInput } = form.values;

  async function save() {
    const checked = await activity.entries();
    if (!checked) return false;
    while (furtherIds.current.length < checked.length - 1) furtherIds.current.push(newId());
    const entries = checked.map((entry, index) => ({
      ...entry,
      id: furtherIds.current[index - 1] ?? form.id,
    }));
    await repository.create(...entries);
    if (isIrrigation(type)) useSettings.setState({ waterInput });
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
      <ActivityFields activity={activity} mode={source ? 'copy' : 'new'} />
    </FormScreen>
  );
}

export function NewActivityScreen() {
  const t = useT();
  const { role } = useFarm();
  const params = useLocalSearchParams<Params>();
  const type = useActivityTypes().get(params.type ?? '');
  const source = useRow('activities', params.copy);
  if (!params.type) return <ChooseTypeScreen />;
  if (!type || (params.copy && !source)) return <Absent title={t('activities.title')} />;
  return (
    <Allowed when={canCreate(role, 'activities')} title={type.name}>
      <NewActivityForm type={type} params={params} source={source} />
    </Allowed>
  );
}
