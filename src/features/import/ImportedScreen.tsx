import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import { goBack, returnToTab } from '@/core/navigation';
import { dayOf } from '@/domain/calendar';
import type { Destination, ImportReport } from '@/domain/imports';
import { useFarm } from '@/stores/farm';

import { DESTINATION_PAGES } from './destinations';
import { Outcome } from './Outcome';
import { ProgressBar } from './ProgressBar';
import { SkippedRows } from './SkippedRows';
import { useUndoImport } from './usePastImports';

interface Props {
  title: string;
  into: Destination;
  name: string;
  report: ImportReport;
  onAnother: () => unknown;
}

export function ImportedScreen({ title, into, name, report, onAnother }: Props) {
  const t = useT();
  const { undo, busy, progress, failure } = useUndoImport(goBack);
  const { timeZone } = useFarm();
  const { id, added } = report;
  const page = DESTINATION_PAGES[into];
  const params = report.latest ? { day: dayOf(Date.parse(report.latest), timeZone) } : {};
  const show = () =>
    page === '/' || page === '/log'
      ? returnToTab(page)
      : router.replace({ pathname: page, params });
  return (
    <Screen
      kind="modal"
      title={title}
      dock={
        progress ? (
          <ProgressBar {...progress} />
        ) : (
          <Button label={t('importing.show')} onPress={show} />
        )
      }
    >
      <Page>
        <Outcome report={report} />
        <SkippedRows report={report} into={into} />
        <Button kind="outline" label={t('importing.another')} disabled={busy} onPress={onAnother} />
        {id && added > 0 && (
          <Button
            kind="danger"
            icon="undo-2"
            label={t('importing.undo')}
            disabled={busy}
            onPress={() => undo({ id, name, added })}
          />
        )}
        <Notice tone="danger" message={failure} />
      </Page>
    </Screen>
  );
}
