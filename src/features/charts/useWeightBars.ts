import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';

export function useWeightBars() {
  const t = useT();
  const format = useFormat();
  return {
    weightAxis: { label: t('charts.harvestAxis'), colour: 'brand' as const },
    weightBar: (grams: number) => ({ value: grams / 1000, text: format.kilograms(grams) }),
  };
}
