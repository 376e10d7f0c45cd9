import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { OptionSheet } from '@/components/form/OptionSheet';
import { Opener } from '@/components/form/SelectField';
import { useT } from '@/core/i18n';
import { byName } from '@/domain/geometry';
import { useRowsById } from '@/stores/rows';

const MAX_CHIPS = 6;

interface Props {
  value: string[];
  onChange: (plotIds: string[]) => void;
}

export function PlotsField({ value, onChange }: Props) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const plots = [...useRowsById('plots').values()]
    .filter(({ id, deletedAt }) => deletedAt === null || value.includes(id))
    .sort(byName);
  if (plots.length === 0) return null;

  const label = t('plots.title');
  const chosen = plots.filter(({ id }) => value.includes(id)).map(({ name }) => name);
  const all = chosen.length === plots.length;
  const close = () => setOpen(false);
  const toggle = (id: string) =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  const allPlots = plots.length > 1 && (
    <View className="max-w-full self-start">
      <Chip
        role="checkbox"
        label={t('common.allPlots')}
        icon={all ? 'check' : 'map'}
        selected={all}
        onPress={() => onChange(all ? [] : plots.map(({ id }) => id))}
      />
    </View>
  );
  return (
    <Field label={label} optional>
      {plots.length > MAX_CHIPS ? (
        <View>
          <Opener
            label={label}
            shown={chosen.join(', ') || t('common.noPlot')}
            onPress={() => setOpen(true)}
          />
          {allPlots}
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-x-2">
          {allPlots}
          {plots.map(({ id, name }) => (
            <View key={id} className="max-w-full">
              <Chip
                role="checkbox"
                label={name}
                icon={value.includes(id) ? 'check' : 'land-plot'}
                selected={value.includes(id)}
                onPress={() => toggle(id)}
              />
            </View>
          ))}
        </View>
      )}
      {open && (
        <OptionSheet
          title={label}
          options={plots.map(({ id, name }) => ({ value: id, label: name }))}
          chosen={value}
          onPick={toggle}
          onClose={close}
          dock={<Button label={t('common.done')} onPress={close} />}
        />
      )}
    </Field>
  );
}
