import { useEffect, type ComponentProps } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';

import type * as WithGestures from './withGestures';

// Fetched when a map first opens. Not with Suspense, which holds what has loaded back for 300 ms.

type Parts = typeof WithGestures;

const RETRY_MS = 3000;

const useParts = create<{ parts?: Parts; failed?: true }>(() => ({}));

const load = () =>
  import('./withGestures').then(
    (parts) => useParts.setState({ parts }),
    () => useParts.setState({ failed: true }),
  );

export function MapCanvas(props: ComponentProps<Parts['MapCanvas']>) {
  const t = useT();
  const { parts, failed } = useParts();
  useEffect(() => {
    if (parts) return;
    void load();
    const retry = setInterval(() => void load(), RETRY_MS);
    return () => clearInterval(retry);
  }, [parts]);
  if (parts) return <parts.MapCanvas {...props} />;
  return (
    <View className="flex-1 p-4">
      <Notice message={failed && t('problems.unreachable')} />
    </View>
  );
}

export function Marker(props: ComponentProps<Parts['Marker']>) {
  const { parts } = useParts();
  return parts && <parts.Marker {...props} />;
}

export function Vertex(props: ComponentProps<Parts['Vertex']>) {
  const { parts } = useParts();
  return parts && <parts.Vertex {...props} />;
}
