import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { Opener } from '@/components/form/SelectField';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { findsSoldBy } from '@/domain/accounts';
import { LIMITS } from '@/domain/limits';
import { useRows } from '@/stores/rows';

import { FindsSheet, type LinksProps } from './FindsSheet';
import { useLinkedFinds } from './useLinkedFinds';

export function HarvestLinksField({
  saleId,
  soldOn,
  value,
  onChange,
}: LinksProps & { saleId: string }) {
  const t = useT();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { count, grams, deleted } = useLinkedFinds(value);
  const sold = new Set(
    useRows('transactions').flatMap((row) => (row.id === saleId ? [] : findsSoldBy(row))),
  );
  // Two members can sell the same find without signal.
  const soldTwice = value.filter((id) => sold.has(id)).length;
  const max = LIMITS.linkedHarvests;
  const error = value.length > max ? t('accounting.tooManyFinds', { max }) : undefined;
  const summary = `${t('common.finds', { count })} · ${format.grams(grams)}`;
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
        {value.length > 0 && (
          <IconButton icon="x" label={t('common.clear')} onPress={() => onChange([])} />
        )}
      </View>
      <Notice
        tone="warning"
        message={deleted > 0 && t('accounting.deletedFinds', { count: deleted })}
      />
      <Notice
        tone="warning"
        message={soldTwice > 0 && t('accounting.soldTwice', { count: soldTwice })}
      />
      {open && (
        <FindsSheet
          sold={sold}
          soldOn={soldOn}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
