import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAction } from '@/components/useAction';
import { useT } from '@/core/i18n';
import { DESTINATIONS, type ImportReport } from '@/domain/imports';
import { manages } from '@/domain/roles';
import { Allowed } from '@/parts/farm';
import { ServerNotice } from '@/parts/sync';
import { pickFile, type PickedFile } from '@/services/transfer';
import { useFarm } from '@/stores/farm';

import { DESTINATION_ICONS } from './destinations';
import { ImportedScreen } from './ImportedScreen';
import { PreviewScreen } from './PreviewScreen';

interface Steps {
  /** Counts the files picked, so that each starts without the choices made for the last. */
  round: number;
  file?: PickedFile;
  report?: ImportReport;
}

/** Choose a file, see what it will become, and confirm. */
export function NewImportScreen() {
  const t = useT();
  const { role } = useFarm();
  const params = useLocalSearchParams<{ into?: string }>();
  const into = DESTINATIONS.find((known) => known === params.into) ?? 'harvests';
  const title = t(`importing.titles.${into}`);
  const [{ round, file, report }, setSteps] = useState<Steps>({ round: 0 });
  const { run, failure } = useAction();

  const choose = () =>
    run(async () => {
      const picked = await pickFile();
      if (picked) setSteps({ round: round + 1, file: picked });
    });

  return (
    <Allowed when={manages(role)} title={title}>
      {file && report ? (
        <ImportedScreen {...{ title, into, report }} name={file.name} onAnother={choose} />
      ) : file ? (
        <PreviewScreen
          key={round}
          {...{ title, into, file }}
          onAnother={choose}
          onImported={(done) => setSteps({ round, file, report: done })}
        />
      ) : (
        <Screen
          kind="modal"
          title={title}
          dock={<Button label={t('importing.chooseFile')} onPress={choose} />}
        >
          <Page>
            <ServerNotice />
            <EmptyState icon={DESTINATION_ICONS[into]} message={t(`importing.hints.${into}`)}>
              <Text variant="label" className="text-center">
                {t(`importing.formats.${into}`)}
              </Text>
            </EmptyState>
            <Notice message={t('importing.nothingYet')} />
            <Notice tone="danger" message={failure} />
          </Page>
        </Screen>
      )}
    </Allowed>
  );
}
