import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, TextInput, View } from 'react-native';

import { inputBox } from '@/components/form/Field';
import { Segments } from '@/components/form/Segments';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { now } from '@/core/clock';
import { useT } from '@/core/i18n';
import { GRADES } from '@/domain/rows';
import { useRow } from '@/stores/rows';

import { DetailsSheet } from './DetailsSheet';
import { Keypad } from './Keypad';
import { PositionLine } from './PositionLine';
import type { FindForm } from './useFindForm';
import { useFindWords } from './useFindWords';

interface Props {
  form: FindForm;
  onEnter: () => void;
  /** Above the weight, until there is an error to show there. */
  status?: ReactNode;
  failure: string | undefined;
  corner?: ReactNode;
}

export function FindFields({ form, onEnter, status, failure, corner }: Props) {
  const t = useT();
  const words = useFindWords();
  const { find } = form;
  const dog = useRow('dogs', find.dogId);
  const [detailsOpenedAt, openDetails] = useState<number>();
  const error = form.error ?? failure;
  const when = find.backdated && find.occurredAt !== null && words.when(find.occurredAt);
  const summary = [when, words.species(find.species), dog?.name, find.tree, find.notes]
    .filter(Boolean)
    .join(' · ');
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-end gap-1 px-4"
    >
      <View className="min-h-12 grow justify-center">
        {error ? <Notice tone="danger" message={error} /> : status}
      </View>
      <View className={inputBox(form.error)}>
        <Text variant="label">{t('harvest.weight')}</Text>
        <TextInput
          aria-label={t('harvest.weight')}
          value={find.weight}
          onChangeText={(typed) => form.typeWeight(() => typed)}
          onSubmitEditing={onEnter}
          blurOnSubmit={false}
          autoFocus
          // The keypad below stands in for the phone's keyboard.
          inputMode="none"
          className="h-12 min-w-0 flex-1 p-0 text-right font-strong text-[36px] text-ink web:outline-none"
        />
        <Text tone="muted">g</Text>
      </View>
      <Segments
        label={t('harvest.grade')}
        options={GRADES.map((value) => ({ value, label: t(`common.grades.${value}`) }))}
        value={find.grade}
        onChange={(grade) => form.change({ grade })}
      />
      <View>
        <PositionLine form={form} />
        <Pressable
          role="button"
          aria-label={t('common.labelled', { label: t('harvest.details'), value: summary })}
          onPress={() => openDetails(now())}
          className="min-h-12 flex-row items-center gap-2 border-t border-line active:opacity-70"
        >
          <Icon name="pencil" size={20} colour="ink" />
          <Text variant="secondary" tone="ink" numberOfLines={1} className="flex-1">
            {summary}
          </Text>
          <Text variant="label" tone="brand">
            {t('harvest.details')}
          </Text>
        </Pressable>
      </View>
      <Keypad onType={form.typeWeight} corner={corner} />
      {detailsOpenedAt !== undefined && (
        <DetailsSheet
          form={form}
          openedAt={detailsOpenedAt}
          onClose={() => openDetails(undefined)}
        />
      )}
    </ScrollView>
  );
}
