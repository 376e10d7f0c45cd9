import { router, useLocalSearchParams } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Heading } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { isDay } from '@/domain/calendar';
import { canCreate, manages } from '@/domain/roles';
import { Allowed } from '@/parts/farm';
import { useDrafts } from '@/stores/drafts';
import { useFarm } from '@/stores/farm';

import { ACTIVITY_DRAFT } from './formValues';
import { useActivityTypes, type TypeInfo } from './useActivityTypes';

/** Below this width, or in larger text, a third of it is too narrow for “Trattamento”. */
const THREE_COLUMNS_FROM = 375;

/** What the form is opened with. */
type Preset = Partial<Record<'day' | 'plot' | 'tree', string>>;

function Tile({ type, preset }: { type: TypeInfo; preset: Preset }) {
  const t = useT();
  const unfinished = useDrafts(ACTIVITY_DRAFT).some(({ value }) => value.typeId === type.id);
  const params = { ...preset, type: type.id };
  return (
    <Tappable
      role="button"
      // The form takes the grid's place, so that closing it returns to the list.
      onPress={() => router.replace({ pathname: '/activities/new', params })}
      className="min-h-[108px] grow items-center justify-center gap-2 rounded-control border border-line bg-card px-1 py-2 active:bg-soft"
    >
      <Icon name={type.icon} size={32} />
      <Text variant="label" maxFontSizeMultiplier={1.7} className="max-w-full text-center">
        {type.name}
      </Text>
      {unfinished && (
        <Text variant="caption" tone="warning">
          {t('activities.unfinished')}
        </Text>
      )}
    </Tappable>
  );
}

export function ChooseTypeScreen() {
  const t = useT();
  const format = useFormat();
  const { role } = useFarm();
  const preset = useLocalSearchParams<Preset>();
  const { day } = preset;
  const types = [...useActivityTypes().values()].filter(({ offered }) => offered);
  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale >= THREE_COLUMNS_FROM ? [0, 1, 2] : [0, 1];
  const rowStarts = [...types.keys()].filter((index) => index % columns.length === 0);
  return (
    <Allowed when={canCreate(role, 'activities')} title={t('activities.choose')}>
      <Screen title={t('activities.choose')}>
        <Page>
          {isDay(day) && (
            <Heading>{t('activities.forDay', { day: format.day(day, 'long') })}</Heading>
          )}
          <View className="gap-2">
            {rowStarts.map((start) => (
              <View key={start} className="flex-row gap-2">
                {columns.map((column) => {
                  const type = types[start + column];
                  return (
                    <View key={column} className="flex-1">
                      {type && <Tile type={type} preset={preset} />}
                    </View>
                  );
                })}
              </View>
            ))}
          </View>
          {manages(role) && (
            <Button
              kind="quiet"
              icon="shapes"
              label={t('activities.ownTypes')}
              onPress={() => router.push('/types')}
            />
          )}
        </Page>
      </Screen>
    </Allowed>
  );
}
