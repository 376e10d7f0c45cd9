import { useEffect, useId } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { buzzWarning } from '@/core/haptics';
import { i18n } from '@/core/i18n';

import { Button, type ButtonKind } from './Button';
import { Text } from './Text';
import { Themed } from './Themed';
import { useBrowserBack } from './useBrowserBack';
import { useSideways } from './useSideways';

interface Question<Answer> {
  title: string;
  message?: string | undefined;
  answers: { label: string; value: Answer; kind?: ButtonKind }[];
}

type Open = Question<unknown> & { id: number; resolve: (answer: unknown) => void };

interface Questions {
  waiting: Open[];
  /** The first question's answer, held back while its dialog closes. */
  closing: { answer: unknown } | null;
  /** The places that can show a dialog, topmost last. */
  hosts: string[];
}

const useQuestions = create<Questions>(() => ({ waiting: [], closing: null, hosts: [] }));
let lastId = 0;

/**
 * Resolves to the answer chosen, or to undefined when dismissed by Back or Escape. It waits until
 * the dialog has gone, since iOS drops a sheet or picker that is presented before then.
 */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  return new Promise((resolve) => {
    const open = { ...question, id: ++lastId, resolve } as Open;
    useQuestions.setState(({ waiting }) => ({ waiting: [...waiting, open] }));
  });
}

function deliverAnswer() {
  const { waiting, closing } = useQuestions.getState();
  if (!closing) return;
  useQuestions.setState({ waiting: waiting.slice(1), closing: null });
  waiting[0]?.resolve(closing.answer);
}

function settle(id: number, answer: unknown) {
  const { waiting, closing } = useQuestions.getState();
  if (closing || waiting[0]?.id !== id) return;
  useQuestions.setState({ closing: { answer } });
  // Only iOS needs, and reports, the end of the dismissal.
  if (Platform.OS !== 'ios') deliverAnswer();
}

/** Closes every question. Whatever waited for an answer never goes on. */
export const dropQuestions = (): void => useQuestions.setState({ waiting: [], closing: null });

interface Confirmation {
  title: string;
  message?: string | undefined;
  action: string;
  cancel?: string;
  destructive?: boolean;
}

export async function confirm({ action, cancel, destructive, ...text }: Confirmation) {
  if (destructive) buzzWarning();
  const answer = await ask({
    ...text,
    answers: [
      { label: action, value: true, kind: destructive ? 'danger' : 'primary' },
      { label: cancel ?? i18n.t('common.cancel'), value: false, kind: 'quiet' },
    ],
  });
  return answer === true;
}

/** Each screen and sheet has one, since iOS shows a modal only from the topmost of them. */
export function DialogHost({ inSheet = false }: { inSheet?: boolean }) {
  const host = useId();
  useEffect(() => {
    useQuestions.setState(({ hosts }) => ({
      hosts: inSheet ? [...hosts, host] : [host, ...hosts],
    }));
    return () =>
      useQuestions.setState(({ hosts }) => ({ hosts: hosts.filter((other) => other !== host) }));
  }, [host, inSheet]);
  const question = useQuestions(({ waiting, hosts }) => hosts.at(-1) === host && waiting[0]);
  return question ? <Dialog key={question.id} {...question} /> : null;
}

function Dialog({ id, title, message, answers }: Open) {
  const visible = useQuestions(({ closing }) => !closing);
  const margin = useSideways() ? 'py-2' : 'py-12';
  const dismiss = () => settle(id, undefined);
  useBrowserBack(dismiss);
  // A dialog whose screen goes away under it reports no dismissal.
  useEffect(() => deliverAnswer, []);
  return (
    <Modal
      transparent
      visible={visible}
      aria-label={title}
      onRequestClose={dismiss}
      onDismiss={deliverAnswer}
    >
      <Themed className="flex-1">
        <View className={`flex-1 items-center justify-center bg-scrim px-6 ${margin}`}>
          <ScrollView
            className="w-full max-w-[400px] grow-0 rounded-card border border-line bg-card"
            contentContainerClassName="gap-3 p-4"
          >
            {/* Takes the focus first, so that a held Enter cannot answer the question. */}
            <View tabIndex={-1}>
              <Text role="heading" aria-level={2} variant="title">
                {title}
              </Text>
            </View>
            {message ? <Text tone="muted">{message}</Text> : null}
            <View className="gap-2 pt-1">
              {answers.map(({ label, value, kind = 'outline' }) => (
                <Button key={label} label={label} kind={kind} onPress={() => settle(id, value)} />
              ))}
            </View>
          </ScrollView>
        </View>
      </Themed>
    </Modal>
  );
}
