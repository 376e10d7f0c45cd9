import { useState, type ReactNode } from 'react';

import { buzzSaved } from '@/core/haptics';
import { useT } from '@/core/i18n';

import { Button, IconButton } from '../Button';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { Screen } from '../Screen';
import { focusFaultyClock } from './ClockInput';
import { RefusalsContext, SubmitContext } from './formContexts';
import { useHeldSave } from './heldSaves';
import { ResumedNotice, type Resumed } from './ResumedNotice';
import { useFormActions } from './useFormActions';

interface Props {
  title: string;
  /** From `useKeptForm`. Its draft goes once it is saved, deleted or discarded. */
  form: { changed: boolean; resumed: Resumed | undefined; discard: () => unknown };
  /** Validates and stores. Resolve to false to stay; a rejection is shown above the button. */
  onSave: () => Promise<boolean | void>;
  /** Where to go once saved; back by default. */
  afterSave?: () => unknown;
  /** Puts Delete in the header. Asks and deletes; resolve to true to close the form. */
  onDelete?: (() => Promise<boolean>) | undefined;
  saveLabel?: string;
  resumedMessage?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every form: header, one scroll view, docked save button and the leave guard. */
export function FormScreen(props: Props) {
  const { title, form, onSave, afterSave, onDelete, saveLabel } = props;
  const t = useT();
  const { finish, failure } = useFormActions(form.changed, form.discard);
  const [refusals, setRefusals] = useState(0);

  async function save() {
    if (focusFaultyClock()) return false;
    if ((await onSave()) === false) {
      setRefusals((count) => count + 1);
      return false;
    }
    buzzSaved();
    form.discard();
    return true;
  }
  const submit = useHeldSave(() => finish(save, afterSave));

  async function remove() {
    const deleted = await onDelete?.();
    if (deleted) form.discard();
    return deleted;
  }

  return (
    <Screen
      kind="modal"
      title={title}
      actions={
        <>
          {props.actions}
          {onDelete && (
            <IconButton icon="trash" label={t('common.delete')} onPress={() => finish(remove)} />
          )}
        </>
      }
      dock={
        <>
          <Notice tone="danger" message={failure} />
          <Button label={saveLabel ?? t('common.save')} onPress={submit} />
        </>
      }
    >
      <SubmitContext value={submit}>
        <RefusalsContext value={refusals}>
          <Page>
            {form.resumed && (
              <ResumedNotice
                {...form.resumed}
                message={props.resumedMessage ?? t('input.resumed')}
              />
            )}
            {props.children}
          </Page>
        </RefusalsContext>
      </SubmitContext>
    </Screen>
  );
}
