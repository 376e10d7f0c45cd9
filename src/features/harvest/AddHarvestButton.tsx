import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { useT } from '@/core/i18n';

export function AddHarvestButton({ className = '' }: { className?: string }) {
  const t = useT();
  return (
    <Button
      label={t('harvest.add')}
      className={className}
      onPress={() => router.push('/finds/new')}
    />
  );
}
