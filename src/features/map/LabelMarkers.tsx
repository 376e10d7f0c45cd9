import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { LABEL_WIDTH, Marker, type Label } from '@/parts/map';

const BOX = { width: LABEL_WIDTH, height: 48 };

export function LabelMarkers({ labels }: { labels: readonly Label[] }) {
  return labels.map(({ id, kind, text, place, lift }) => (
    <Marker key={id} place={place} size={BOX}>
      <View
        style={{ transform: [{ translateY: -lift }] }}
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
