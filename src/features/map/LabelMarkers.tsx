import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Marker } from '@/parts/map';

import { LABEL_WIDTH, NAME_LIFT, type Label } from './labels';

const BOX = { width: LABEL_WIDTH, height: 48 };
const LIFTED = { transform: [{ translateY: -NAME_LIFT }] };

export function LabelMarkers({ labels }: { labels: readonly Label[] }) {
  return labels.map(({ id, kind, text, place }) => (
    <Marker key={id} place={place} size={BOX}>
      <View
        style={kind === 'plot' && LIFTED}
        className={`max-w-full flex-row items-center gap-0.5 rounded-chip border bg-card px-1 ${kind === 'plot' ? 'border-brand' : 'border-second'}`}
      >
        {kind === 'hose' && <Icon name="droplets" size={10} colour="second" />}
        <Text variant="caption" tone="ink" numberOfLines={1} className="shrink">
          {text}
        </Text>
      </View>
    </Marker>
  ));
}
