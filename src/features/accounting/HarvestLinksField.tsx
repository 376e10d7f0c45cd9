import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { Opener } from '@/components/form/SelectField';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { LIMITS } from '@/domain/limits';
import { gramsOf } from '@/domain/totals';
import { useDays } from '@/stores/rows';

import { FindsSheet, type LinksProps } from './FindsSheet';

export function HarvestLinksField({ soldOn, value, onChange }: LinksProps) {
  const t = useT();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const days = useDays('harvests');
  const linked = new Set(value);
  const count = linked.size;
  const finds =
    count > 0 ? days.flatMap(({ rows }) => rows.filter(({ id }) => linked.has(id))) : [];
  const max = LIMITS.linkedHarvests;
  const error = count > max ? t('accounting.tooManyFinds', { max }) : undefined;
  const summary = `${t('common.finds', { count })} · ${format.grams(gramsOf(finds))}`;
  return (
    <Field label={t('accounting.linked')} optional error={error}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Opener
            label={t('accounting.linked')}
            shown={count > 0 ? summary : t('common.none')}
            error={error}
            onPress={() => setOpen(true)}
          />
        </View>
        {count > 0 && (
          <IconButton icon="x" label={t('common.clear')} onPress={() => onChange([])} />
        )}
      </View>
      {open && (
        <FindsSheet
          soldOn={soldOn}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
