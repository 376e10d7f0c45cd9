import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { Page } from '@/components/Page';
import { Sheet } from '@/components/Sheet';
import { fieldLabel, fieldText } from '@/core/describe';
import { typedNumberText } from '@/core/problemText';
import { byName } from '@/domain/geometry';
import { MARKS } from '@/parts/map';
import { useDays, useRows } from '@/stores/rows';
import { useWording } from '@/stores/useWording';

import { NO_FILTER, type FindFilter } from './filter';
import { markLabel } from './Legend';

const WEIGHTS = ['leastG', 'mostG'] as const;

interface Props {
  filter: FindFilter;
  onChange: (filter: FindFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, onChange, onClose }: Props) {
  const wording = useWording();
  const { t, format } = wording;
  const [chosen, setChosen] = useState(filter);
  const [typed, setTyped] = useState({
    leastG: String(filter.leastG ?? ''),
    mostG: String(filter.mostG ?? ''),
  });
  const dogs = [...useRows('dogs')].sort(byName);
  const found = useDays('harvests').flatMap(({ rows }) => rows.map(({ species }) => species));
  const any = { value: null, label: t('map.filter.any') };

  function weight(name: (typeof WEIGHTS)[number]) {
    const number = format.read(typed[name], 'grams');
    const error = number.problem === 'required' ? undefined : typedNumberText(t, number);
    return { grams: number.problem ? null : number.value, error };
  }
  function apply(next: FindFilter) {
    onChange(next);
    onClose();
  }
  function show() {
    const [least, most] = [weight('leastG'), weight('mostG')];
    if (least.error ?? most.error) return;
    const isReversed = (least.grams ?? 0) > (most.grams ?? Infinity);
    const [from, to] = isReversed ? [most, least] : [least, most];
    apply({ ...chosen, leastG: from.grams, mostG: to.grams });
  }

  return (
    <Sheet
      title={t('map.filter.title')}
      onClose={onClose}
      dock={
        <View className="flex-row gap-2">
          <Button
            kind="secondary"
            className="flex-1"
            label={t('common.clear')}
            onPress={() => apply(NO_FILTER)}
          />
          <Button className="flex-1" label={t('common.done')} onPress={show} />
        </View>
      }
    >
      <Page>
        <Field label={fieldLabel(t, 'grade')}>
          <View className="flex-row flex-wrap gap-x-2">
            {MARKS.map((mark) => {
              const others = chosen.marks.filter((other) => other !== mark);
              const isOn = others.length < chosen.marks.length;
              return (
                <Chip
                  key={mark}
                  role="checkbox"
                  label={markLabel(t, mark)}
                  selected={isOn}
                  onPress={() => setChosen({ ...chosen, marks: isOn ? others : [...others, mark] })}
                />
              );
            })}
          </View>
        </Field>
        <View className="flex-row gap-3">
          {WEIGHTS.map((name) => (
            <View key={name} className="flex-1">
              <NumberField
                kind="grams"
                unit="g"
                label={t(`map.filter.${name}`)}
                value={typed[name]}
                error={weight(name).error}
                onChange={(text) => setTyped({ ...typed, [name]: text })}
              />
            </View>
          ))}
        </View>
        <SelectField<string | null>
          label={t('common.dog')}
          options={[any, ...dogs.map(({ id, name }) => ({ value: id, label: name }))]}
          value={chosen.dogId}
          onChange={(dogId) => setChosen({ ...chosen, dogId })}
        />
        <SelectField<string | null>
          label={fieldLabel(t, 'species')}
          options={[
            any,
            ...[...new Set(found)].sort().map((species) => ({
              value: species,
              label: fieldText(wording, 'harvests', 'species', { species }),
            })),
          ]}
          value={chosen.species}
          onChange={(species) => setChosen({ ...chosen, species })}
        />
      </Page>
    </Sheet>
  );
}
