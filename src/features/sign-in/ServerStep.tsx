import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useFormValues } from '@/components/form/useFormValues';
import { useAction } from '@/components/useAction';
import { useT } from '@/core/i18n';
import type { ServerConfig } from '@/domain/account';
import { hostOf, readInviteCode, readServerAddress } from '@/domain/addresses';
import { createApi } from '@/services/api';
import { chooseServer } from '@/stores/settings';

import { SignInFrame } from './SignInFrame';

const CHECK_TIMEOUT_MS = 15_000;

async function answersAsOurs(server: string) {
  const api = createApi({ baseUrl: server, timeoutMs: CHECK_TIMEOUT_MS });
  const config = await api<Partial<ServerConfig> | null>('GET', '/config').catch(() => null);
  return Array.isArray(config?.providers);
}

/** Asks which farm's server to sign in to. `current` is the one to stay with on Cancel. */
export function ServerStep({ current, onDone }: { current: string | null; onDone: () => void }) {
  const t = useT();
  const form = useFormValues({ address: '' });
  const { run, busy, failure } = useAction();

  async function connect() {
    const { address } = form.values;
    if (!address.trim()) return form.setErrors({ address: t('problems.required') });
    const { server, problem } = readServerAddress(address);
    if (problem) return form.setErrors({ address: t(`phone.server.${problem}`) });
    if (!(await answersAsOurs(server))) {
      return form.setErrors({ address: t('phone.server.noAnswer', { host: hostOf(server) }) });
    }
    void chooseServer(server, address.includes('code=') ? readInviteCode(address) : null);
    onDone();
  }

  return (
    <SignInFrame
      action={t('phone.server.connect')}
      submit={() => void run(connect)}
      busy={busy}
      failure={failure}
    >
      <TextField
        label={t('phone.server.label')}
        hint={t('phone.server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        submits
        {...form.field('address')}
      />
      {current && <Button kind="quiet" label={t('common.cancel')} onPress={onDone} />}
    </SignInFrame>
  );
}
