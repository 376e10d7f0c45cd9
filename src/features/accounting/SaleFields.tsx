import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import type { useFormValues } from '@/components/form/useFormValues';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { centsPerKilogram } from '@/domain/accounts';
import type { Day } from '@/domain/calendar';
import { useFarm } from '@/stores/farm';

import { HarvestLinksField } from './HarvestLinksField';
import { useGramsOfFinds } from './useLinkedFinds';

interface Sale {
  date: Day;
  amountCents: string;
  buyer: string;
  weightG: string;
  harvestIds: string[];
}

type Form = ReturnType<typeof useFormValues<Sale>>;

export function SaleFields({
  form,
}: {
  form: Pick<Form, 'values' | 'errors' | 'change'> & { id: string };
}) {
  const t = useT();
  const format = useFormat();
  const { currency } = useFarm();
  const gramsOfFinds = useGramsOfFinds();
  const { date, amountCents, buyer, weightG, harvestIds } = form.values;
  const [cents, grams] = [format.read(amountCents, 'cents'), format.read(weightG, 'grams')];
  const price =
    !cents.problem &&
    !grams.problem &&
    grams.value > 0 &&
    format.money(centsPerKilogram(cents.value, grams.value), currency);

  function link(ids: string[]) {
    // The buyer's scale reads less than the field's, so a weight that was typed stays.
    const follows = !weightG.trim() || (!grams.problem && grams.value === gramsOfFinds(harvestIds));
    form.change({ harvestIds: ids, ...(follows && { weightG: String(gramsOfFinds(ids) || '') }) });
  }

  return (
    <>
      <TextField
        label={t('fields.labels.buyer')}
        optional
        value={buyer}
        error={form.errors.buyer}
        onChange={(typed) => form.change({ buyer: typed })}
      />
      <HarvestLinksField saleId={form.id} soldOn={date} value={harvestIds} onChange={link} />
      <NumberField
        label={t('fields.labels.weightG')}
        optional
        unit="g"
        kind="grams"
        hint={price ? `${price}/kg` : undefined}
        value={weightG}
        error={form.errors.weightG}
        onChange={(typed) => form.change({ weightG: typed })}
      />
    </>
  );
}
