import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SubmitContext } from '@/components/form/formContexts';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { parsePlace } from '@/domain/typedPlace';
import { useTileSource } from '@/stores/imagery';

import { FIELD_SCALE, MIN_SCALE, project, type Camera } from './projection';
import type { MyPosition } from './useMyPosition';

/** The truffle country of southern Europe. */
const OVERVIEW = { ...project({ lat: 43, lng: 4 }), scale: MIN_SCALE * 2 };

interface Props {
  position: MyPosition;
  onKnown: (camera: Camera) => void;
}

/** In place of a map that has nothing to go by, on which a tap would land anywhere on Earth. */
export function Whereabouts({ position, onKnown }: Props) {
  const t = useT();
  const format = useFormat();
  const hasImagery = Boolean(useTileSource());
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const vague = position.fix;

  function goThere() {
    const place = parsePlace(typed);
    setRefused(!place);
    if (place) onKnown({ ...project(place), scale: FIELD_SCALE });
  }

  return (
    <View className="w-full max-w-page flex-1 self-center">
      <Page>
        <Text variant="strong">{t('map.where.unknown')}</Text>
        <Notice
          message={
            vague
              ? t('map.where.vague', { accuracy: format.metres(vague.accuracyM ?? 0) })
              : position.problem
          }
        />
        <Button
          kind="outline"
          icon="locate-fixed"
          label={t('map.where.locate')}
          onPress={position.follow}
        />
        <SubmitContext value={goThere}>
          <TextField
            submits
            label={t('map.where.coordinates')}
            placeholder="40.1404, -0.8194"
            autoCorrect={false}
            error={refused ? t('map.where.unreadable') : undefined}
            value={typed}
            onChange={setTyped}
          />
        </SubmitContext>
        <Button kind="outline" label={t('map.where.go')} onPress={goThere} />
        {hasImagery && (
          <Button
            kind="quiet"
            icon="map"
            label={t('map.where.browse')}
            onPress={() =>
              onKnown(vague ? { ...project(vague), scale: FIELD_SCALE / 8 } : OVERVIEW)
            }
          />
        )}
      </Page>
    </View>
  );
}
