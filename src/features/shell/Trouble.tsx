import { router, type ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useT } from '@/core/i18n';

import { Appearance } from './Appearance';

interface Props {
  message: string;
  action: string;
  onPress: () => unknown;
}

export function Trouble({ message, action, onPress }: Props) {
  return (
    <View role="main" className="flex-1 bg-page">
      <EmptyState icon="triangle-alert" message={message}>
        <Button label={action} onPress={onPress} className="px-6" />
      </EmptyState>
    </View>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useT();
  async function goHome() {
    router.replace('/');
    await retry();
  }
  return (
    <Appearance>
      <Trouble message={t('common.crashed')} action={t('common.goHome')} onPress={goHome} />
    </Appearance>
  );
}

export function NotFoundScreen() {
  const t = useT();
  return (
    <Trouble
      message={t('common.notHere')}
      action={t('common.goHome')}
      onPress={() => router.replace('/')}
    />
  );
}
