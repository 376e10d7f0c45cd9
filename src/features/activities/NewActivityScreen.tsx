import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { IconButton } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { useFormValues } from '@/components/form/useFormValues';
import { Notice } from '@/components/Notice';
import { showToast, toastFailure } from '@/components/Toast';
import { now } from '@/core/clock';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { instantAt, isDay, timeOf } from '@/domain/calendar';
import { canCreate } from '@/domain/roles';
import type { Activity } from '@/domain/rows';
import { Absent, Allowed } from '@/features/farm-parts';
import { newId } from '@/services/ids';
import { useDraftShelf } from '@/stores/drafts';
import { useFarm } from '@/stores/farm';
import { useRepository, useRow } from '@/stores/rows';

import { ActivityFields } from './ActivityFields';
import { ChooseTypeScreen } from './ChooseTypeScreen';
import {
  ACTIVITY_DRAFT,
  inputsOf,
  readForm,
  stillOffered,
  type ActivityFormValues,
} from './formValues';
import { useActivityTypes, type TypeInfo } from './useActivityTypes';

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
  const shelf = useDraftShelf(ACTIVITY_DRAFT);
  const sourcePlot = useRow('plots', source?.plotId);
  // A copy gives way only to its own draft, as when the page is reloaded.
  const [draft] = useState(() =>
    shelf
      .read()
      .find(({ value }) => value.typeId === type.id && (!source || value.sourceId === source.id)),
  );
  const [id] = useState(() => draft?.key ?? newId());
  const form = useFormValues<ActivityFormValues>(
    () =>
      draft?.value.form ?? {
        ...inputsOf(stillOffered(type, source?.values ?? {}), format.decimalMark),
        occurredAt: isDay(day) ? instantAt(day, timeOf(now(), timeZone), timeZone) : now(),
        plotIds: sourcePlot?.deletedAt === null ? [sourcePlot.id] : [],
        notes: source?.notes ?? '',
      },
  );
  const changed = form.changed || draft !== undefined;

  const keepDraft = useEffectEvent((values: ActivityFormValues) => {
    const kept = { typeId: type.id, sourceId: source?.id ?? null, form: values };
    // A full device is reported by the save, which the user waits for.
    (changed ? shelf.put(id, kept) : shelf.remove(id)).catch(() => undefined);
  });
  useEffect(() => keepDraft(form.values), [form.values]);

  async function save() {
    const { values, errors, valid } = readForm(type, form.values, t, format);
    form.setErrors(errors);
    if (!valid) return false;
    const { plotIds, occurredAt, notes } = form.values;
    const entry = { typeId: type.id, occurredAt, values, notes };
    const [first = null, ...others] = plotIds;
    await repository.create(
      { ...entry, id, plotId: first },
      ...others.map((plotId) => ({ ...entry, id: newId(), plotId })),
    );
    showToast(t('common.saved'));
    return true;
  }

  return (
    <FormScreen
      title={type.name}
      changed={changed}
      onSave={save}
      onDiscard={() => shelf.remove(id).catch(toastFailure)}
      actions={
        <IconButton
          icon="arrow-left-right"
          label={t('activities.changeType')}
          onPress={() =>
            router.replace({ pathname: '/activities/choose', params: day ? { day } : {} })
          }
        />
      }
    >
      <Notice message={draft && t('activities.restored')} />
      <ActivityFields type={type} form={form} isNew />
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
