import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useFormValues } from '@/components/form/useFormValues';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { useT } from '@/core/i18n';
import { searchText } from '@/core/searchText';
import { DownloadFarm } from '@/features/import';
import { Allowed } from '@/parts/farm';
import { ServerNotice } from '@/parts/sync';
import { useFarm } from '@/stores/farm';
import { useQuitFarm } from '@/stores/useQuitFarm';

/** Keyboards differ in their capitals, accents and apostrophes. */
const lettersOf = (name: string) => searchText(name).replace(/[\s'’]/g, '');

export function DeleteFarmScreen() {
  const t = useT();
  const { deleteFarm } = useQuitFarm();
  const { name, role } = useFarm();
  const form = useFormValues({ name: '' });
  const { run, failure } = useAction();
  const title = t('account.deleteFarm');

  async function remove() {
    if (lettersOf(form.values.name) !== lettersOf(name)) {
      return form.setErrors({ name: t('account.nameDiffers') });
    }
    await deleteFarm();
  }

  return (
    <Allowed when={role === 'owner'} title={title}>
      <Screen
        title={title}
        dock={<Button kind="danger" label={title} onPress={() => run(remove)} />}
      >
        <Page>
          <ServerNotice />
          <Notice tone="warning" message={t('account.deleteFarmWarning', { name })} />
          <DownloadFarm />
          <TextField label={t('account.typeName')} autoCorrect={false} {...form.field('name')} />
          <Notice tone="danger" message={failure} />
        </Page>
      </Screen>
    </Allowed>
  );
}
