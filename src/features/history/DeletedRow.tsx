import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EntryRow } from '@/components/EntryRow';
import { Text } from '@/components/Text';
import { showToast, toastFailure } from '@/components/Toast';
import { useAction } from '@/components/useAction';
import { describeRow, entryTitle, instantText } from '@/core/describe';
import { canChange } from '@/domain/roles';
import { declarationOf, type AnyRow, type Table } from '@/domain/rows';
import { useRestorePlot } from '@/features/plots';
import { openHistory } from '@/parts/history';
import { useAuthorName, useFarm } from '@/stores/farm';
import { useRepository, useRows } from '@/stores/rows';
import { useWording } from '@/stores/useWording';

export interface Deleted {
  table: Table;
  row: AnyRow;
}

export function DeletedRow({ table, row }: Deleted) {
  const wording = useWording();
  const { t } = wording;
  const farm = useFarm();
  const authorName = useAuthorName();
  const repository = useRepository(table);
  const restorePlot = useRestorePlot();
  const hoses = useRows('hoses').filter(({ plotId }) => plotId === row.id).length;
  const { run } = useAction();

  async function restore() {
    // A hose shows only inside its plot.
    const plot = farm.view.table('plots').get(table === 'hoses' ? String(row.plotId) : row.id);
    if (plot?.deletedAt && !(await restorePlot(plot))) return;
    if (table !== 'plots') await repository.restore(row.id);
    const withPlot = table === 'hoses' && plot?.deletedAt;
    showToast(withPlot ? t('history.bin.withPlot', { plot: plot.name }) : t('history.restored'));
  }

  const details = describeRow(wording, table, row)
    .filter(({ key }) => !declarationOf(table).knownBy.includes(key) && key !== 'lat')
    .map(({ label, text }) => t('common.labelled', { label, value: text }));
  const when = instantText(wording, row.deletedAt ?? row.updatedAt);
  return (
    <View className="px-4 pb-2">
      <EntryRow icon="trash" iconColour="muted" title={entryTitle(wording, table, row)}>
        {details.length > 0 && <Text variant="secondary">{details.join(' · ')}</Text>}
        {hoses > 0 && <Text variant="secondary">{t('history.bin.hoses', { count: hoses })}</Text>}
        <Text variant="secondary" tone="ink">
          {row.deletedBy
            ? t('history.bin.byAndWhen', { when, name: authorName(row.deletedBy) })
            : t('history.bin.when', { when })}
        </Text>
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button
            kind="quiet"
            label={t('history.title')}
            onPress={() => openHistory(table, row.id)}
          />
          {canChange(farm, table, row) && (
            <Button
              kind="outline"
              label={t('history.bin.restore')}
              onPress={() => run(() => restore().catch(toastFailure))}
            />
          )}
        </View>
      </EntryRow>
    </View>
  );
}
