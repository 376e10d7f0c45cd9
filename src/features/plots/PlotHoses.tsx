import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EntryRow } from '@/components/EntryRow';
import { Heading } from '@/components/Group';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { byName, lengthM } from '@/domain/geometry';
import { manages } from '@/domain/roles';
import type { Hose } from '@/domain/rows';
import { useFarm } from '@/stores/farm';

interface Props {
  plotId: string;
  hoses: readonly Hose[];
  mayAdd: boolean;
}

export function PlotHoses({ plotId, hoses, mayAdd }: Props) {
  const t = useT();
  const format = useFormat();
  const mayEdit = manages(useFarm().role);
  const byLabel = [...hoses].sort((a, b) => byName({ name: a.label }, { name: b.label }));
  return (
    <View className="gap-2">
      <Heading>{t('plots.hoses.title')}</Heading>
      {hoses.length === 0 && <Text variant="secondary">{t('plots.hoses.none')}</Text>}
      {byLabel.map(({ id, label, path, dripperSpacingCm: spacing }) => (
        <EntryRow
          key={id}
          icon="droplets"
          title={label}
          aside={format.metres(lengthM(path))}
          chips={[spacing ? t('plots.hoses.drippers', { spacing }) : null]}
          onPress={
            mayEdit
              ? () => router.push({ pathname: '/hoses/[id]/edit', params: { id } })
              : undefined
          }
        />
      ))}
      {mayAdd && (
        <Button
          kind="outline"
          icon="plus"
          label={t('plots.hoses.add')}
          onPress={() => router.push({ pathname: '/hoses/new', params: { plot: plotId } })}
        />
      )}
    </View>
  );
}
