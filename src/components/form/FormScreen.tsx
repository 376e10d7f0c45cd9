import { createContext, type ReactNode } from 'react';

import { buzzSaved } from '@/core/haptics';
import { useT } from '@/core/i18n';

import { Button, IconButton } from '../Button';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { Screen } from '../Screen';
import { focusFaultyClock } from './ClockInput';
import { useFormActions } from './useFormActions';

export const SubmitContext = createContext<(() => void) | undefined>(undefined);

interface Props {
  title: string;
  changed: boolean;
  /** Validates and stores. Resolve to false to stay; a rejection is shown above the button. */
  onSave: () => Promise<boolean | void>;
  /** Where to go once saved; back by default. */
  afterSave?: () => unknown;
  onDiscard?: () => unknown;
  /** Puts Delete in the header. Asks and deletes; resolve to true to close the form. */
  onDelete?: (() => Promise<boolean>) | undefined;
  saveLabel?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every form: header, one scroll view, docked save button and the leave guard. */
export function FormScreen(props: Props) {
  const { title, changed, onSave, afterSave, onDiscard, onDelete, saveLabel } = props;
  const t = useT();
  const { finish, failure } = useFormActions(changed, onDiscard);

  async function save() {
    const saved = !focusFaultyClock() && (await onSave()) !== false;
    if (saved) buzzSaved();
    return saved;
  }
  const submit = () => void finish(save, afterSave);

  return (
    <Screen
      kind="modal"
      title={title}
      actions={
        <>
          {props.actions}
          {onDelete && (
            <IconButton icon="trash" label={t('common.delete')} onPress={() => finish(onDelete)} />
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
        <Page>{props.children}</Page>
      </SubmitContext>
    </Screen>
  );
}
