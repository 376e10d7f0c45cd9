import { createTransport } from 'nodemailer';

import type { Language } from '@/domain/account';
import { isLoopback } from '@/domain/addresses';

import type { Settings } from '../settings';

export type Mailer = (email: string, code: string, language: Language) => Promise<void>;

const WORDING: Record<Language, { subject: string; body: string }> = {
  en: {
    subject: 'Your Truffle Notebook code',
    body: 'Type this code to sign in. It works once, for 10 minutes. If you did not ask for it, ignore this message.',
  },
  es: {
    subject: 'Tu código de Truffle Notebook',
    body: 'Escribe este código para iniciar sesión. Sirve una sola vez, durante 10 minutos. Si no lo has pedido, ignora este mensaje.',
  },
  fr: {
    subject: 'Votre code Truffle Notebook',
    body: 'Saisissez ce code pour vous connecter. Il ne sert qu’une fois, pendant 10 minutes. Si vous ne l’avez pas demandé, ignorez ce message.',
  },
  it: {
    subject: 'Il tuo codice di Truffle Notebook',
    body: 'Inserisci questo codice per accedere. Vale una sola volta, per 10 minuti. Se non lo hai richiesto, ignora questo messaggio.',
  },
};

/** Left alone, `smtp://` sends the password and the code in the clear if STARTTLS is not offered. */
function requiringTls(address: string): string {
  const url = new URL(address);
  const decided = isLoopback(url.hostname) || url.searchParams.has('requireTLS');
  if (!decided) url.searchParams.set('requireTLS', 'true');
  return url.href;
}

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer {
  if (!SMTP_URL) {
    return (email, code) => Promise.resolve(console.log(`Sign-in code for ${email}: ${code}`));
  }
  const transport = createTransport(requiringTls(SMTP_URL));
  const host = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost';
  return async (email, code, language) => {
    const { subject, body } = WORDING[language];
    await transport.sendMail({
      from: MAIL_FROM ?? `Truffle Notebook <no-reply@${host}>`,
      to: { name: '', address: email },
      subject,
      text: `${code}\n\n${body}\n`,
    });
  };
}
