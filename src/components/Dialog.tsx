import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { buzzWarning } from '@/core/haptics';
import { i18n } from '@/core/i18n';

import { Button, type ButtonKind } from './Button';
import { Text } from './Text';
import { Themed } from './Themed';
import { useBrowserBack } from './useBrowserBack';

interface Question<Answer> {
  title: string;
  message?: string | undefined;
  answers: { label: string; value: Answer; kind?: ButtonKind }[];
}

type Open = Question<unknown> & { settle: (answer: unknown) => void };

const useQuestions = create<{ waiting: Open[] }>(() => ({ waiting: [] }));

/** Resolves to the answer chosen, or to undefined when dismissed by Back or Escape. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  return new Promise((resolve) => {
    const open: Open = {
      ...question,
      settle(answer) {
        useQuestions.setState(({ waiting }) => ({
          waiting: waiting.filter((one) => one !== open),
        }));
        resolve(answer as Answer | undefined);
      },
    };
    useQuestions.setState(({ waiting }) => ({ waiting: [...waiting, open] }));
  });
}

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

/** Drawn by the screen in view, since iOS shows a modal only from the topmost one. */
export function DialogHost() {
  const question = useQuestions(({ waiting }) => waiting[0]);
  return question ? <Dialog {...question} /> : null;
}

function Dialog({ title, message, answers, settle }: Open) {
  useBrowserBack(() => settle(undefined));
  return (
    <Modal transparent aria-label={title} onRequestClose={() => settle(undefined)}>
      <Themed className="flex-1">
        <View className="flex-1 items-center justify-center bg-scrim px-6 py-12">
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
                <Button key={label} label={label} kind={kind} onPress={() => settle(value)} />
              ))}
            </View>
          </ScrollView>
        </View>
      </Themed>
    </Modal>
  );
}
