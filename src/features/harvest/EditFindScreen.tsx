import { useLocalSearchParams } from 'expo-router';

import { confirm } from '@/components/Dialog';
import { buzzSaved } from '@/core/haptics';
import { useT } from '@/core/i18n';
import type { Editing } from '@/db/repository';
import { canChange } from '@/domain/roles';
import { isHiddenFrom } from '@/domain/secrets';
import { Absent, Allowed, useSoldWarning } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useEditing } from '@/stores/rows';

import { DetailsLine } from './DetailsLine';
import { factsOf } from './entries';
import { findOf } from './find';
import { FindScreen } from './FindScreen';
import { PositionLine } from './PositionLine';
import { useFindCheck } from './useFindCheck';
import { useFindWords } from './useFindWords';
import { useKeptFind } from './useKeptFind';

function Correction({ editing }: { editing: Editing<'harvests'> }) {
  const t = useT();
  const words = useFindWords();
  const { row } = editing;
  const kept = useKeptFind({ kind: 'findEdit', edits: row.id, stored: findOf(row) });
  const { form } = kept;
  const check = useFindCheck(form);
  const hidden = isHiddenFrom(useFarm(), 'harvests', row);
  const sold = useSoldWarning(row.id);

  async function save() {
    const weightG = check.typedGrams();
    if (weightG === undefined) return false;
    const values = { ...factsOf(form.snapshot()), weightG };
    const missing = (['dogId', 'plotId'] as const).find(
      (column) => editing.dangling.includes(column) && values[column] === row[column],
    );
    if (missing) {
      form.setError(t(`finds.missing.${missing}`));
      return false;
    }
    if (!(await check.passes([values], row.weightG))) return false;
    const question = {
      title: t('accounting.changeSoldTitle'),
      message: sold,
      action: t('common.save'),
    };
    if (sold && kept.changed && !(await confirm(question))) return false;
    await editing.save(values);
    await kept.discard();
    buzzSaved();
    return true;
  }

  return (
    <FindScreen
      title={t(row.isTotal ? 'finds.editTotal' : 'harvest.editTitle')}
      form={form}
      changed={kept.changed}
      onDiscard={kept.discard}
      status={
        kept.resumed ?? {
          icon: 'pencil',
          title: t('harvest.savedAs', { weight: words.weight(row.weightG, row.isTotal) }),
          detail: t('harvest.keepsPlace'),
        }
      }
      main={{ label: t('common.save'), act: save, leaves: true }}
    >
      {!row.isTotal && !hidden && <PositionLine form={form} />}
      <DetailsLine form={form} />
    </FindScreen>
  );
}

export function EditFindScreen() {
  const t = useT();
  const farm = useFarm();
  const editing = useEditing('harvests', useLocalSearchParams<{ id: string }>().id);
  if (!editing) return <Absent title={t('harvest.title')} />;
  return (
    <Allowed when={canChange(farm, 'harvests', editing.row)} title={t('harvest.title')}>
      <Correction editing={editing} />
    </Allowed>
  );
}
