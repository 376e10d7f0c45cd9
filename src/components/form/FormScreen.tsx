import { createContext, type ReactNode } from 'react';

import { buzzSaved } from '@/core/haptics';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { Screen } from '../Screen';
import { useAction } from '../useAction';
import { useLeaveGuard } from './useLeaveGuard';

export const SubmitContext = createContext<(() => void) | undefined>(undefined);

interface Props {
  title: string;
  changed: boolean;
  /** Validates and stores. Resolve to false to stay; a rejection is shown above the button. */
  onSave: () => Promise<boolean | void>;
  /** Where to go once saved; back by default. */
  afterSave?: () => unknown;
  onDiscard?: () => unknown;
  saveLabel?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every form: header, one scroll view, docked save button and the leave guard. */
export function FormScreen(props: Props) {
  const { title, changed, onSave, afterSave = goBack, onDiscard, saveLabel, actions } = props;
  const t = useT();
  const { run, failure } = useAction();
  const release = useLeaveGuard(changed, onDiscard);

  const submit = () =>
    void run(async () => {
      if ((await onSave()) === false) return;
      buzzSaved();
      release();
      afterSave();
      // The button stays dead while the screen slides away, or a second tap would save again.
      await new Promise(() => undefined);
    });

  return (
    <Screen
      kind="modal"
      title={title}
      actions={actions}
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
