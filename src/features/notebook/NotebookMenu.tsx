import { router } from 'expo-router';

import { IconButton } from '@/components/Button';
import { ask, confirm } from '@/components/Dialog';
import { showToast } from '@/components/Toast';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { useActivityTypes } from '@/features/activities';
import { offerFile } from '@/services/files';
import { useAuthorName, useFarm, useToday } from '@/stores/farm';

import { toCsv } from './csv';
import type { NotebookDay } from './days';
import type { Names } from './filters';
import { locatedFinds, toGeoJson } from './geoJson';

export function NotebookMenu({ days, names }: { days: readonly NotebookDay[]; names: Names }) {
  const t = useT();
  const { decimalMark } = useFormat();
  const { timeZone } = useFarm();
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
    const choice = await ask({
      title: t('notebook.menu'),
      message: t('notebook.export.scope'),
      answers: [
        { label: t('notebook.export.csv'), value: 'csv', kind: 'outline' },
        { label: t('notebook.export.geoJson'), value: 'geoJson', kind: 'outline' },
        { label: t('notebook.deleted.title'), value: 'deleted', kind: 'outline' },
        { label: t('common.cancel'), value: 'cancel', kind: 'quiet' },
      ],
    });
    if (choice === 'csv') await exportCsv();
    if (choice === 'geoJson') await exportGeoJson();
    if (choice === 'deleted') router.push('/recently-deleted');
  }

  return <IconButton icon="ellipsis" label={t('notebook.menu')} onPress={open} />;
}
