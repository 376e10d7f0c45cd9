import { useEffect, useEffectEvent, useState } from 'react';

import { useT } from '@/core/i18n';
import { useKeptForm } from '@/parts/farm';

import type { Find } from './find';
import type { Status } from './StatusStrip';
import { useFindForm } from './useFindForm';

interface Options {
  kind: 'findEdit' | 'weighing';
  /** The entry that is being corrected or weighed. */
  edits: string;
  stored: Find;
  /** What an Undo has brought back. */
  typed?: Find | undefined;
}

/** The form of a stored find or bag, whose changes come back after a kill. */
export function useKeptFind({ kind, edits, stored, typed }: Options) {
  const t = useT();
  const kept = useKeptForm({ kind, edits, fresh: () => stored });
  const form = useFindForm({ find: typed ?? kept.values });
  const keep = useEffectEvent(() => kept.change(form.find));
  useEffect(() => keep(), [form.find]);

  const [answers, setAnswers] = useState(0);
  const follow = useEffectEvent(() => form.send({ type: 'open', find: kept.values }));
  useEffect(() => void (answers > 0 && follow()), [answers]);

  const { resumed } = kept;
  const status: Status | undefined = resumed && {
    icon: 'undo-2',
    title: t('harvest.reopened'),
    detail: resumed.takeMine ? t('input.overtaken') : t('finds.resumed'),
    warns: resumed.takeMine !== undefined,
    action: {
      label: t(resumed.takeMine ? 'input.takeMine' : 'input.startOver'),
      act: () => {
        (resumed.takeMine ?? resumed.startOver)();
        return Promise.resolve(setAnswers(answers + 1));
      },
    },
  };
  return { form, changed: kept.changed, discard: kept.discard, resumed: status };
}
