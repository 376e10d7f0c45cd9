import { useState } from 'react';

import { IconButton } from '@/components/Button';
import { ask } from '@/components/Dialog';
import { toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';
import { labelKey } from '@/domain/bagLabels';
import { LIMITS } from '@/domain/limits';
import { CONDITIONS } from '@/domain/rows';
import { nextTree } from '@/domain/trees';

import type { Take } from './FindScreen';
import { LabelSheet } from './LabelSheet';
import { PaperSheet } from './Paper';
import { useOpenBags } from './useBags';
import type { Digging } from './useDigging';

function OwnLabelSheet({ digging: { labels, labelBag, unlabelled } }: { digging: Digging }) {
  const t = useT();
  const waiting = useOpenBags();
  function problemOf(label: string) {
    if (!label) return t('bags.labelNeeded');
    const taken = waiting.some((bag) => labelKey(bag.label) === labelKey(label));
    return taken ? t('bags.labelTaken', { label }) : undefined;
  }
  return (
    <LabelSheet
      title={t('bags.label')}
      initial={unlabelled?.find.label ?? nextTree(labels.lastOwn ?? '') ?? ''}
      maxLength={LIMITS.bagLabel}
      problemOf={problemOf}
      onDone={(label) => void labelBag(label).catch(toastFailure)}
      onClose={() => void labelBag(null)}
    />
  );
}

/** Everything that a plain find does not need. */
export function RunMenu({ digging, take }: { digging: Digging; take: Take }) {
  const t = useT();
  const [choosingDay, setChoosingDay] = useState(false);
  const { form, labels } = digging;
  const { find, run, send } = form;

  function toggleTotal() {
    const grade = find.isTotal ? (find.grade ?? run.usual.grade) : null;
    send({ type: 'edit', details: { isTotal: !find.isTotal, grade } });
  }

  async function open() {
    const spoiled = CONDITIONS.map((condition) => ({
      label: t(`finds.note.${condition}`),
      value: () => take({ act: () => digging.spoiled(condition) }),
    }));
    const paper = { label: t('finds.paper'), value: () => setChoosingDay(true) };
    const chosen = await ask<(() => unknown) | undefined>({
      title: t('finds.more'),
      answers: [
        ...(find.isTotal ? [] : spoiled),
        { label: t(find.isTotal ? 'finds.logFind' : 'finds.logTotal'), value: toggleTotal },
        ...(run.paper || find.returned ? [] : [paper]),
        {
          label: t(labels.typesOwn ? 'bags.useGivenLabels' : 'bags.useOwnLabels'),
          value: () => labels.remember({ typesOwn: !labels.typesOwn }),
        },
        { label: t('common.cancel'), value: undefined, kind: 'quiet' },
      ],
    });
    chosen?.();
  }

  return (
    <>
      <IconButton icon="ellipsis" label={t('finds.more')} onPress={open} />
      {digging.unlabelled && <OwnLabelSheet digging={digging} />}
      {choosingDay && (
        <PaperSheet
          onClose={() => setChoosingDay(false)}
          onStart={(time) => {
            setChoosingDay(false);
            send({ type: 'startPaper', time });
          }}
        />
      )}
    </>
  );
}
