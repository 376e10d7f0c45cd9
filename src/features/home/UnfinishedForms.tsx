import { router } from 'expo-router';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { Group, GroupRow } from '@/components/Group';
import { toastFailure } from '@/components/Toast';
import { fieldText } from '@/core/describe';
import { useT } from '@/core/i18n';
import type { Draft } from '@/db/drafts';
import { FIND_DRAFT } from '@/features/harvest';
import { ANY_FORM, type KeptForm } from '@/parts/farm';
import { useDrafts, useDraftShelf } from '@/stores/drafts';
import { useWording } from '@/stores/useWording';

type Unfinished = Draft<KeptForm<Record<string, unknown>> & { typeId?: string }>;

function UnfinishedRow({ draft: { key, kind, value } }: { draft: Unfinished }) {
  const wording = useWording();
  const { t } = wording;
  const shelf = useDraftShelf(ANY_FORM);
  const { form, href = '/', typeId = form.typeId } = value;
  const name = typeId
    ? fieldText(wording, 'activities', 'typeId', { typeId })
    : [form.name, form.label, form.category].find((text) => typeof text === 'string');
  const label = t(`input.forms.${kind}`, { defaultValue: t('input.forms.other') });

  async function discard() {
    const question = { title: t('common.discardTitle'), action: t('common.discard') };
    if (await confirm({ ...question, destructive: true })) await shelf.remove(key);
  }

  return (
    <View className="flex-row items-center pr-1">
      <View className="flex-1">
        <GroupRow icon="pencil" label={label} value={name} onPress={() => router.push(href)} />
      </View>
      <IconButton
        icon="trash"
        colour="muted"
        label={t('common.labelled', { label: t('common.discard'), value: label })}
        onPress={() => discard().catch(toastFailure)}
      />
    </View>
  );
}

/** A phone that has closed the app opens it on Home, not on the form that was being filled in. */
export function UnfinishedForms() {
  const t = useT();
  const finds = useDrafts(FIND_DRAFT).map((draft): Unfinished => ({
    ...draft,
    value: { form: {}, href: '/finds/new' },
  }));
  const drafts = [...finds, ...useDrafts(ANY_FORM)];
  if (drafts.length === 0) return null;
  return (
    <Group caption={t('input.unfinished')}>
      {drafts.map((draft) => (
        <UnfinishedRow key={draft.key} draft={draft} />
      ))}
    </Group>
  );
}
