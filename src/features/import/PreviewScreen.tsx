import { useState } from 'react';

import { Button } from '@/components/Button';
import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { useT } from '@/core/i18n';
import {
  AS_ABOVE,
  importLimits,
  type Destination,
  type ImportChoices,
  type ImportReport,
} from '@/domain/imports';
import type { ApiError } from '@/services/api';
import type { PickedFile } from '@/services/transfer';
import { useFarm } from '@/stores/farm';

import { asRanges, importPath, withAnswer } from './choices';
import { Columns } from './Columns';
import { FirstRows, Outcome } from './Outcome';
import { Parcels, useTicks } from './Parcels';
import { ProgressBar } from './ProgressBar';
import { Answers, QuestionCard } from './Questions';
import { Sheets } from './Sheets';
import { SkippedRows } from './SkippedRows';
import { useImportChange } from './usePastImports';
import { usePreview } from './usePreview';

interface Props {
  title: string;
  into: Destination;
  file: PickedFile;
  onAnother: () => unknown;
  onImported: (report: ImportReport) => void;
}

function Refused({ error, into }: { error: ApiError; into: Destination }) {
  const t = useT();
  const { bytes, unpackedBytes, rows } = importLimits(into);
  const limits = { megabytes: bytes / 2 ** 20, unpacked: unpackedBytes / 2 ** 20, rows };
  const { row } = error.details;
  const help = {
    fileTooLarge: t('importing.limits', limits),
    wrongFile: t(`importing.formats.${into}`),
    unreadableFile: t(`importing.formats.${into}`),
    brokenQuotes: t('importing.row', { row: String(row) }),
  }[error.code as string];
  return (
    <>
      <Notice tone="danger" message={t(`problems.${error.code}`)} />
      <Notice message={help} />
    </>
  );
}

export function PreviewScreen({ title, into, file, onAnother, onImported }: Props) {
  const t = useT();
  const farm = useFarm();
  const [choices, setChoices] = useState<ImportChoices>({});
  const { report, error, question, layout, asked, ...preview } = usePreview(into, file, choices);
  const ticks = useTicks(report);
  const saving = useAction();
  const importing = useImportChange();
  const count = report?.parcels ? ticks.ticked.length : (report?.added ?? 0);

  async function save() {
    const parcels = report?.parcels && asRanges(ticks.ticked.map(({ row }) => row));
    const path = importPath(farm.id, { into, name: file.name, ...choices, parcels });
    onImported(
      await importing.change<ImportReport>('POST', path, file).catch((failure: unknown) => {
        // It may have been saved all the same, and then the preview says so.
        preview.again();
        throw failure;
      }),
    );
  }

  function action() {
    const progress = saving.busy ? importing.progress : preview.progress;
    if (progress) return <ProgressBar {...progress} />;
    if (question) return null;
    if (error?.status === 0 || error?.code === 'importRunning' || error?.code === 'serverError') {
      return <Button label={t('common.retry')} onPress={preview.again} />;
    }
    if (count > 0)
      return (
        <Button
          label={t(report?.parcels ? 'importing.parcels.confirm' : 'importing.confirm', { count })}
          onPress={() => saving.run(save)}
        />
      );
    return <Button kind="secondary" label={t('importing.another')} onPress={onAnother} />;
  }

  const change = (next: ImportChoices) => saving.busy || setChoices(next);
  return (
    <Screen
      kind="modal"
      title={title}
      dock={
        <>
          <Notice tone="danger" message={saving.failure} />
          {action()}
        </>
      }
    >
      <Page>
        <Group>
          <GroupRow
            label={t('importing.file')}
            value={file.name}
            onPress={saving.busy ? undefined : onAnother}
          />
        </Group>
        {layout && <Sheets layout={layout} mayJoin={into !== 'plots'} onChange={change} />}
        {error && !question && <Refused error={error} into={into} />}
        {error && question && (
          <QuestionCard
            {...{ question, layout }}
            code={error.code}
            onAnswer={(value) => change(withAnswer(choices, question, value))}
          />
        )}
        {report && (report.parcels ? <Parcels {...ticks} /> : <Outcome report={report} />)}
        {report && (
          <SkippedRows
            report={report}
            into={into}
            onRepeat={(field) =>
              change({ ...choices, fill: { ...choices.fill, [field]: AS_ABOVE } })
            }
          />
        )}
        {report && layout && !report.parcels && <FirstRows report={report} />}
        <Answers
          {...{ layout, choices }}
          asked={asked.filter((each) => each !== question)}
          onChange={change}
        />
        {layout && <Columns {...{ layout, choices }} wanted={question?.field} onChange={change} />}
      </Page>
    </Screen>
  );
}
