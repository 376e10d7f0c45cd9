import { useState } from 'react';

import { Button, IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useFormat } from '@/core/format';
import { buzzSaved } from '@/core/haptics';
import { useT } from '@/core/i18n';
import { FROM_THE_DIG } from '@/domain/digs';
import { pick } from '@/domain/edits';
import { canChange } from '@/domain/roles';
import type { Dig } from '@/domain/rows';
import { isHiddenFrom } from '@/domain/secrets';
import { gramsOf } from '@/domain/totals';
import { useDeleteWithUndo } from '@/parts/farm';
import { newId } from '@/services/ids';
import { useAuthorName, useFarm } from '@/stores/farm';
import { useRepository, useRow } from '@/stores/rows';

import { DetailsLine } from './DetailsLine';
import { factsOf, weighed } from './entries';
import { findOf, type Find, type Portion } from './find';
import { FindScreen } from './FindScreen';
import { PositionLine } from './PositionLine';
import type { Status } from './StatusStrip';
import { useFindCheck } from './useFindCheck';
import { listed, useFindWords } from './useFindWords';
import { useKeptFind } from './useKeptFind';

/** What it takes to speak of a weighing, and to undo it. */
export interface Weighed {
  bagIds: string;
  finds: string[];
  typed: Find;
  status: Status;
}

interface Props {
  bags: readonly [Dig, ...Dig[]];
  open: readonly Dig[];
  typed: Find | undefined;
  last: Status | undefined;
  onNext: (weighed?: Weighed) => void;
}

/** One bag on the scale, or several together. Nothing changes until it is saved. */
export function Weighing({ bags, open, typed, last, onNext }: Props) {
  const t = useT();
  const format = useFormat();
  const words = useFindWords();
  const authorName = useAuthorName();
  const [harvests, digs] = [useRepository('harvests'), useRepository('digs')];
  const deleteBag = useDeleteWithUndo('digs');
  const [bag] = useState(bags[0]);
  const alone = bags.length === 1;
  const farm = useFarm();
  const mayChange = canChange(farm, 'digs', bag) && alone;
  const bagIds = bags.map(({ id }) => id).join();
  const stored = { ...findOf(bag), grade: bag.grade ?? 'first', ...(!alone && { weight: '' }) };
  const kept = useKeptFind({ kind: 'weighing', edits: bagIds, stored, typed });
  const { form } = kept;
  const { portions, weight, grade } = form.find;
  const check = useFindCheck(form);
  const [saving, setSaving] = useState(false);
  // The screen stays on a bag that has gone, or its digits would land on the next.
  const gone = saving ? undefined : bags.find(({ id }) => !open.some((other) => other.id === id));
  const wasDeleted = Boolean(useRow('digs', gone?.id)?.deletedAt);
  const title = alone ? words.dig(bag) : t('bags.count', { count: bags.length });
  const inWords = (parts: readonly Portion[]) =>
    parts
      .map((part) => `${format.grams(part.weightG)} ${t(`common.grades.${part.grade ?? 'none'}`)}`)
      .join(' + ');

  function withTyped(): Portion[] | undefined {
    const weightG = check.typedGrams();
    return weightG === undefined ? undefined : [...portions, { weightG, grade }];
  }

  function setAside(parts: Portion[] | undefined, rest = '') {
    if (!parts) return Promise.resolve();
    form.send({ type: 'edit', details: { portions: parts } });
    return Promise.resolve(form.send({ type: 'typed', weight: rest }));
  }

  async function save(): Promise<Weighed | undefined> {
    const parts = weight === '' && portions.length > 0 ? portions : withTyped();
    if (!parts) return undefined;
    const facts = factsOf({ ...form.snapshot(), sameDay: [] });
    const finds = weighed(alone ? [{ ...bag, ...facts }] : bags, parts, newId);
    if (!finds) form.setError(t('bags.tooLight', { count: bags.length }));
    if (!finds || !(await check.passes(finds))) return undefined;
    setSaving(true);
    const write = async () => {
      // The server takes these from the dig, so a correction has to go there.
      if (mayChange) await digs.update(bag, pick(facts, FROM_THE_DIG));
      await harvests.create(...finds);
    };
    await write().catch((error: unknown) => {
      setSaving(false);
      throw error;
    });
    await kept.discard();
    buzzSaved();
    const saved = t('harvest.saved', { weight: format.grams(gramsOf(parts)) });
    const status = {
      icon: 'check',
      title: saved,
      detail: listed(title, parts.length > 1 && inWords(parts)),
    } as const;
    return { bagIds, finds: finds.map(({ id }) => id), typed: form.find, status };
  }

  async function saveAndLeave() {
    if (!kept.changed && weight === '' && last) return true;
    const done = await save();
    if (done) showToast(listed(done.status.title, title), () => harvests.undo(...done.finds));
    return done;
  }

  const skip = () => kept.discard().then(() => onNext());

  async function discardBag() {
    const question = { title: t('harvest.discardBag', { label: bag.label ?? '' }) };
    if (await deleteBag(bag.id, question)) await skip();
  }

  function status(): Status {
    if (gone) {
      const detail = t(wasDeleted ? 'bags.goneDeleted' : 'bags.goneWeighed');
      return { icon: 'triangle-alert', title: words.dig(gone), detail, warns: true };
    }
    if (portions.length > 0) {
      const action = {
        label: t('common.undo'),
        act: () => setAside(portions.slice(0, -1), weight),
      };
      return { icon: 'layers', title: inWords(portions), detail: t('bags.nextGrade'), action };
    }
    const detail = alone
      ? t('bags.dugBy', { name: authorName(bag.createdBy) })
      : t('bags.sharedHint');
    return (
      kept.resumed ??
      last ?? { icon: 'scale', title: t(alone ? 'harvest.weighBag' : 'bags.weighAll'), detail }
    );
  }

  return (
    <FindScreen
      title={title}
      actions={(take) => (
        <>
          {open.length > bags.length && (
            <Button kind="quiet" label={t('harvest.skip')} onPress={() => take({ act: skip })} />
          )}
          {mayChange && !gone && (
            <IconButton
              icon="trash"
              label={t('common.discard')}
              onPress={() => take({ act: discardBag })}
            />
          )}
        </>
      )}
      form={form}
      bag={alone ? bag.label : null}
      changed={kept.changed && !saving}
      onDiscard={kept.discard}
      status={status()}
      main={
        gone
          ? { label: t('bags.next'), act: skip }
          : {
              label: t('harvest.saveAndNext'),
              act: () => save().then((done) => done && onNext(done)),
            }
      }
      side={gone ? undefined : { label: t('common.save'), act: saveAndLeave, leaves: true }}
      corner={{ label: t('bags.split'), act: () => setAside(withTyped()) }}
    >
      {alone ? (
        <>
          {!isHiddenFrom(farm, 'digs', bag) && <PositionLine form={form} locked={!mayChange} />}
          <DetailsLine form={form} locked={!mayChange} />
        </>
      ) : (
        <Text variant="strong" className="p-3">
          {listed(...bags.map(({ label }) => label))}
        </Text>
      )}
    </FindScreen>
  );
}
