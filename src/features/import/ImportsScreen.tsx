import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EntryRow } from '@/components/EntryRow';
import { Heading } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import { DESTINATIONS, type PastImport } from '@/domain/imports';
import { manages } from '@/domain/roles';
import { Allowed } from '@/parts/farm';
import { ServerNotice } from '@/parts/sync';
import { useFarm } from '@/stores/farm';

import { DESTINATION_ICONS } from './destinations';
import { DownloadFarm } from './DownloadFarm';
import { ProgressBar } from './ProgressBar';
import { usePastImports, useUndoImport } from './usePastImports';

function PastImportRow({ past }: { past: PastImport }) {
  const t = useT();
  const format = useFormat();
  const { timeZone } = useFarm();
  const { undo, progress, failure } = useUndoImport();
  const { name, into, added, createdAt, undoneAt, settled } = past;
  return (
    <EntryRow
      icon={DESTINATION_ICONS[into]}
      title={name}
      aside={format.day(dayOf(Date.parse(createdAt), timeZone))}
      chips={[
        t('importing.entries', { count: added }),
        undoneAt ? t('importing.undone') : settled ? null : t('importing.unfinished'),
      ]}
    >
      {progress && <ProgressBar {...progress} />}
      {!progress && !undoneAt && (
        <>
          <Notice tone="danger" message={failure} />
          <Button
            kind="outline"
            icon="undo-2"
            label={t('importing.undo')}
            onPress={() => undo(past)}
          />
        </>
      )}
    </EntryRow>
  );
}

function PastImports() {
  const t = useT();
  const past = usePastImports();
  if (past.length === 0) return null;
  return (
    <View className="gap-2">
      <Heading>{t('importing.past')}</Heading>
      {past.map((each) => (
        <PastImportRow key={each.id} past={each} />
      ))}
    </View>
  );
}

export function ImportsScreen() {
  const t = useT();
  const { role } = useFarm();
  const title = t('importing.title');
  return (
    <Allowed when={manages(role)} title={title}>
      <Screen title={title}>
        <Page>
          <ServerNotice />
          <View className="gap-2">
            <Heading>{t('importing.bringIn')}</Heading>
            {DESTINATIONS.map((into) => (
              <EntryRow
                key={into}
                icon={DESTINATION_ICONS[into]}
                title={t(`importing.into.${into}`)}
                onPress={() => router.push({ pathname: '/import/new', params: { into } })}
              >
                <Text variant="secondary">{t(`importing.formats.${into}`)}</Text>
              </EntryRow>
            ))}
          </View>
          {role === 'owner' && <DownloadFarm />}
          <PastImports />
        </Page>
      </Screen>
    </Allowed>
  );
}
