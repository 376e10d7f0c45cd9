import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { searchText } from '@/core/searchText';
import type { Transaction } from '@/domain/rows';
import { useRows } from '@/stores/rows';

import { categoriesOf } from './categories';

const OFFERED = 5;
const USUAL = {
  income: ['truffles', 'grants', 'visits'],
  expense: ['wages', 'water', 'dogs', 'plants', 'machinery'],
} as const;

interface Props {
  kind: Transaction['kind'];
  value: string;
  error: string | undefined;
  onChange: (category: string) => void;
}

/** Offers the farm's own categories first, then the usual ones. */
export function CategoryField({ kind, ...field }: Props) {
  const t = useT();
  const own = categoriesOf(useRows('transactions').filter((row) => row.kind === kind)).map(
    ({ name }) => name,
  );
  const usual = USUAL[kind]
    .map((key) => t(`accounting.usual.${key}`))
    .filter((name) => !own.some((used) => searchText(used) === searchText(name)));
  return (
    <View>
      <TextField label={t('accounting.category')} {...field} />
      <View className="flex-row flex-wrap gap-x-2">
        {[...own, ...usual].slice(0, OFFERED).map((name) => (
          <Chip
            key={name}
            label={name}
            selected={name === field.value}
            onPress={() => field.onChange(name)}
          />
        ))}
      </View>
    </View>
  );
}
