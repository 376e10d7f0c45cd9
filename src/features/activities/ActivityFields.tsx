import { View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { fieldLabel } from '@/core/describe';
import { useT } from '@/core/i18n';
import { PlotField } from '@/parts/farm';
import { PhotosField } from '@/parts/photos';

import { inputName, isAsked } from './formValues';
import { PlotAmounts } from './PlotAmounts';
import { PlotsField } from './PlotsField';
import type { ActivityForm } from './useActivityForm';
import { ValueField } from './ValueField';
import { isIrrigation } from './water';
import { WaterFields } from './WaterFields';
import { WhenField } from './WhenField';

interface Props {
  activity: ActivityForm;
  /** A copy opens filled in, so it leads with the plots that it will be saved on. */
  mode: 'new' | 'copy' | 'edit';
  plotError?: string | undefined;
}

export function ActivityFields({ activity, mode, plotError }: Props) {
  const t = useT();
  const { type, form } = activity;
  const { plotIds, tree } = form.values;
  const fields = type.fields.filter(
    (field) =>
      isAsked(field, form.values) && (!field.retired || inputName(field.key) in form.values),
  );
  const inputs = (secondary: boolean) =>
    fields
      .filter((field) => Boolean(field.secondary) === secondary)
      .map((field) => (
        <ValueField
          key={field.key}
          activity={activity}
          field={field}
          autoFocus={mode === 'new' && field === fields[0]}
        />
      ));
  const plots = (
    <View className="gap-2">
      {mode === 'edit' ? (
        <PlotField
          value={plotIds[0] ?? null}
          error={plotError}
          onChange={(id) => form.change({ plotIds: id ? [id] : [] })}
        />
      ) : (
        <PlotsField {...form.field('plotIds')} />
      )}
      <PlotAmounts activity={activity} />
    </View>
  );

  return (
    <>
      {mode === 'copy' && plots}
      {isIrrigation(type) ? (
        <WaterFields activity={activity} autoFocus={mode === 'new'} />
      ) : (
        inputs(false)
      )}
      {mode !== 'copy' && plots}
      <WhenField {...form.field('occurredAt')} />
      {inputs(true)}
      {(tree !== '' || plotIds.length < 2) && (
        <TextField
          label={fieldLabel(t, 'tree')}
          hint={t('activities.treeHint')}
          optional
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('tree')}
        />
      )}
      <TextField label={t('common.notes')} optional multiline {...form.field('notes')} />
      <PhotosField {...form.field('photos')} />
    </>
  );
}
