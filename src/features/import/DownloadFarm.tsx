import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAction } from '@/components/useAction';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { searchText } from '@/core/searchText';
import { downloadFile } from '@/services/transfer';
import { useFarm, useToday } from '@/stores/farm';
import { useWorkspace } from '@/stores/workspace';

/** The whole farm as one zip, for its Owner. */
export function DownloadFarm() {
  const t = useT();
  const format = useFormat();
  const workspace = useWorkspace();
  const farm = useFarm();
  const today = useToday();
  const { run, busy, failure } = useAction();
  const [received, setReceived] = useState(0);

  async function download() {
    setReceived(0);
    // The zip holds what the server has.
    await workspace.sendWaiting();
    const name = `${[...(searchText(farm.name).match(/[a-z\d]+/g) ?? []), today].join('-')}.zip`;
    await downloadFile(
      workspace,
      `/farms/${farm.id}/export`,
      { name, mimeType: 'application/zip' },
      setReceived,
    );
  }

  const waiting =
    received > 0
      ? t('importing.download.received', { megabytes: format.number(received / 1e6, 1, 1) })
      : t('importing.download.packing');
  return (
    <View className="gap-3 rounded-card border border-line bg-card p-4">
      <Text role="heading" aria-level={2} variant="title">
        {t('importing.download.title')}
      </Text>
      <Text variant="secondary">{t('importing.download.about')}</Text>
      <Button
        kind="outline"
        icon="download"
        label={busy ? waiting : t('importing.download.action')}
        disabled={busy}
        onPress={() => run(download)}
      />
      <Notice tone="danger" message={failure} />
    </View>
  );
}
