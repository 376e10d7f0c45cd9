import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useT } from '@/core/i18n';

const CHOICES = [
  'shapes',
  'flask-conical',
  'thermometer',
  'ruler',
  'tractor',
  'wrench',
  'fence',
  'leaf',
  'tree-deciduous',
  'bug',
  'snowflake',
  'paw-print',
  'droplets',
  'shovel',
  'truffle',
] as const;

export function IconField({
  value,
  onChange,
}: {
  value: string;
  onChange: (icon: string) => void;
}) {
  const t = useT();
  return (
    <Field label={t('types.icon')}>
      <View role="radiogroup" aria-label={t('types.icon')} className="flex-row flex-wrap gap-2">
        {CHOICES.map((icon) => (
          <Tappable
            key={icon}
            role="radio"
            aria-label={t(`types.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            className={`h-12 min-w-12 grow basis-1/6 items-center justify-center rounded-control border active:opacity-70 ${icon === value ? 'border-brand bg-brand' : 'border-line bg-card'}`}
          >
            <Icon name={icon} colour={icon === value ? 'onbrand' : 'brand'} />
          </Tappable>
        ))}
      </View>
    </Field>
  );
}
