import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useFormValues } from '@/components/form/useFormValues';
import { useAction } from '@/components/useAction';
import { now } from '@/core/clock';
import { i18n, useT } from '@/core/i18n';
import { problemTexts } from '@/core/problemText';
import { CODE_MINUTES, codeRequest, type Session } from '@/domain/account';
import { checkForm } from '@/domain/problems';
import { createApi } from '@/services/api';
import { serverUrl } from '@/services/serverUrl';
import { signIn } from '@/stores/session';
import { useSettings } from '@/stores/settings';

function awaitedAddress(): string | null {
  const { awaitedCode } = useSettings.getState();
  const stillGood = awaitedCode && now() - awaitedCode.sentAt < CODE_MINUTES * 60_000;
  return stillGood ? awaitedCode.email : null;
}

const forgetCode = () => useSettings.setState({ awaitedCode: null });

export function useEmailSignIn() {
  const t = useT();
  const api = createApi({ baseUrl: serverUrl() });
  const [sentTo, setSentTo] = useState(awaitedAddress);
  const form = useFormValues({ email: sentTo ?? '', code: '' });
  const { run, busy, failure } = useAction();

  useEffect(() => {
    if (!sentTo) forgetCode();
  }, [sentTo]);

  // The code step is not a screen of its own, so Android's Back would leave the app.
  useEffect(() => {
    if (!sentTo || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setSentTo(null);
      return true;
    });
    return () => listener.remove();
  }, [sentTo]);

  async function sendCode() {
    const { values, problems } = checkForm(codeRequest, {
      ...form.values,
      language: i18n.language,
    });
    if (problems) return form.setErrors(problemTexts(t, problems));
    await api('POST', '/auth/code', values);
    form.change({ code: '' });
    setSentTo(values.email);
    useSettings.setState({ awaitedCode: { email: values.email, sentAt: now() } });
  }

  async function verify() {
    const { code } = form.values;
    if (!code.trim()) return form.setErrors({ code: t('problems.required') });
    const session = await api<Session>('POST', '/auth/verify', { email: sentTo, code });
    forgetCode();
    await signIn(session);
  }

  return {
    form,
    sentTo,
    busy,
    failure,
    submit: () => void run(sentTo ? verify : sendCode),
    startOver: () => setSentTo(null),
  };
}
