import { useEffect, useState } from 'react';

import { useFormValues } from '@/components/form/useFormValues';
import { useAction } from '@/components/useAction';
import { useAndroidBack } from '@/components/useAndroidBack';
import { now } from '@/core/clock';
import { i18n, useT } from '@/core/i18n';
import { CODE_MINUTES, codeRequest, type Session } from '@/domain/account';
import { ApiError, createApi } from '@/services/api';
import { signIn } from '@/stores/session';
import { useSettings } from '@/stores/settings';

function awaitedAddress(): string | null {
  const { awaitedCode } = useSettings.getState();
  const stillGood = awaitedCode && now() - awaitedCode.sentAt < CODE_MINUTES * 60_000;
  return stillGood ? awaitedCode.email : null;
}

const forgetCode = () => useSettings.setState({ awaitedCode: null });

export function useEmailSignIn(server: string) {
  const t = useT();
  const api = createApi({ baseUrl: server });
  const [sentTo, setSentTo] = useState(awaitedAddress);
  const [mailIsSlow, setMailIsSlow] = useState(false);
  const form = useFormValues({ email: sentTo ?? '', code: '' });
  const { run, busy, failure } = useAction();

  useEffect(() => {
    if (!sentTo) forgetCode();
  }, [sentTo]);

  useAndroidBack(sentTo !== null, () => setSentTo(null));

  async function sendCode() {
    const values = form.check(codeRequest, { ...form.values, language: i18n.language });
    if (!values) return;
    const reply = await api<{ stillSending: true } | undefined>('POST', '/auth/code', values);
    setMailIsSlow(reply?.stillSending ?? false);
    form.change({ code: '' });
    setSentTo(values.email);
    useSettings.setState({ awaitedCode: { email: values.email, sentAt: now() } });
  }

  async function verify() {
    const { code } = form.values;
    if (!code.trim()) return form.setErrors({ code: t('problems.required') });
    const session = await api<Session>('POST', '/auth/verify', { email: sentTo, code }).catch(
      (error: unknown) => {
        if (!(error instanceof ApiError && error.details.spent)) throw error;
      },
    );
    if (!session) return form.setErrors({ code: t('signIn.codeSpent') });
    forgetCode();
    await signIn({ ...session, server });
  }

  return {
    form,
    sentTo,
    mailIsSlow,
    busy,
    failure,
    submit: () => void run(sentTo ? verify : sendCode),
    startOver: () => setSentTo(null),
  };
}
