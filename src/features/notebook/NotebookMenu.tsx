import { router } from 'expo-router';

import { IconButton } from '@/components/Button';
import { ask, confirm } from '@/components/Dialog';
import { showToast } from '@/components/Toast';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { canCreate } from '@/domain/roles';
import { useActivityTypes } from '@/features/activities';
import { offerFile } from '@/services/files';
import { useAuthorName, useFarm, useToday } from '@/stores/farm';

import { toCsv } from './csv';
import type { NotebookDay } from './days';
import { locatedFinds, toGeoJson } from './geoJson';
import type { Names } from './search';
import { countOf } from './sums';

export function NotebookMenu({ days, names }: { days: readonly NotebookDay[]; names: Names }) {
  const t = useT();
  const { decimalMark } = useFormat();
  const { timeZone, role, view } = useFarm();
  const today = useToday();
  const types = [...useActivityTypes().values()];
  const authorName = useAuthorName();

  const offer = (name: string, mimeType: string, text: string) =>
    offerFile({ name, mimeType, text }).catch(() => showToast(t('notebook.export.failed')));

  async function exportCsv() {
    if (days.length === 0) return showToast(t('notebook.export.nothing'));
    const text = toCsv(days, { t, timeZone, decimalMark, names, types, authorName });
    await offer(`notebook-${today}.csv`, 'text/csv', text);
  }

  async function exportGeoJson() {
    const finds = locatedFinds(days);
    if (finds.length === 0) return showToast(t('notebook.export.noPositions'));
    const agreed = await confirm({
      title: t('notebook.export.positionsTitle'),
      message: t('notebook.export.positions'),
      action: t('notebook.export.confirm'),
    });
    if (agreed)
      await offer(`finds-${today}.geojson`, 'application/geo+json', toGeoJson(finds, names));
  }

  async function open() {
    const count = countOf(days);
    const restoring = [{ label: t('notebook.deleted.title'), value: 'deleted' }] as const;
    const choice = await ask({
      title: t('notebook.menu'),
      message: t(
        view.status() === 'complete' ? 'notebook.export.scope' : 'notebook.export.partial',
        { count },
      ),
      answers: [
        { label: t('notebook.export.csv'), value: 'csv' },
        { label: t('notebook.export.geoJson'), value: 'geoJson' },
        ...(canCreate(role, 'activities') ? restoring : []),
        { label: t('common.cancel'), value: 'cancel', kind: 'quiet' },
      ],
    });
    if (choice === 'csv') await exportCsv();
    if (choice === 'geoJson') await exportGeoJson();
    if (choice === 'deleted') router.push('/recently-deleted');
  }

  return <IconButton icon="ellipsis" label={t('notebook.menu')} onPress={open} />;
}
