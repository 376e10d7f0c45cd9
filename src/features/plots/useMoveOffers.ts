import { confirm } from '@/components/Dialog';
import { hideToast } from '@/components/Toast';
import { useT } from '@/core/i18n';
import { plotName } from '@/core/notebook/vocabulary';
import type { Values } from '@/domain/rows';
import { rowsOf } from '@/domain/totals';
import { useDays, useRepository, useRows, useRowsById } from '@/stores/rows';

import { hoseMovesFor, movesFor, replaces, type NamedLand } from './moves';
import { useEarlierWork } from './useEarlierWork';

interface Offer {
  title: string;
  message: string;
  accept: () => Promise<void>;
}

interface Occasion {
  /** The plot as it was, if its boundary has just changed. */
  before?: NamedLand | undefined;
  /** A plot that has just been deleted. Only what was filed under it is offered. */
  deleted?: string;
}

/** Offers to file finds, hoses, work and accounts under the plots that now hold them. */
export function useMoveOffers() {
  const t = useT();
  const plots = useRowsById('plots');
  const [allHoses, accounts] = [useRows('hoses'), useRows('transactions')];
  const [finds, dug, work] = [useDays('harvests'), useDays('digs'), useDays('activities')];
  const harvests = useRepository('harvests');
  const digs = useRepository('digs');
  const hoses = useRepository('hoses');
  const activities = useRepository('activities');
  const transactions = useRepository('transactions');
  const earlierWork = useEarlierWork();

  function offersFor(
    plot: Values<'plots'> & { id: string },
    { before, deleted }: Occasion = {},
  ): Offer[] {
    const rest = [...plots.values()].filter(({ id }) => id !== plot.id);
    const others = rest.filter(({ id, deletedAt }) => !deletedAt && id !== deleted);
    const replaced = rest.filter((old) => !others.includes(old) && replaces(plot, old));
    const inQuestion = <Row extends { plotId: string | null }>(rows: readonly Row[]) =>
      deleted ? rows.filter(({ plotId }) => plotId === deleted) : rows;

    const holes = inQuestion([...rowsOf(finds), ...rowsOf(dug)]);
    const ofFinds = movesFor(
      plot,
      before,
      others,
      holes,
      replaced.map(({ id }) => id),
    ).map(({ from, to, rows }) => {
      const weighed = rows.filter((row) => 'weightG' in row);
      const unweighed = rows.filter((row) => 'condition' in row);
      const bagIds = new Set(weighed.map(({ digId }) => digId));
      const count = weighed.length + unweighed.filter(({ id }) => !bagIds.has(id)).length;
      const left = plots.get(from ?? '');
      const name = from === plot.id ? plot.name : left && plotName(t, left);
      return {
        title: t('plots.assignTitle', { count, name: to.name }),
        message: name ? t('plots.moveMessage', { name }) : t('plots.assignMessage'),
        accept: () =>
          digs
            .update(unweighed, { plotId: to.id })
            .then(() => harvests.update(weighed, { plotId: to.id })),
      };
    });
    const ofHoses = hoseMovesFor(plot, others, inQuestion(allHoses)).map(({ to, rows }) => ({
      title: t('plots.hoses.assignTitle', { count: rows.length, name: to.name }),
      message: rows.map(({ label }) => label).join(', '),
      accept: () => hoses.update(rows, { plotId: to.id }),
    }));
    // Work and accounts have no position, so they can only follow their plot as a whole.
    const ofTheRest = (before?.polygon.length ? [] : replaced)
      .filter(({ id }) => !deleted || id === deleted)
      .flatMap((old) => {
        const done = rowsOf(work).filter(({ plotId }) => plotId === old.id);
        const booked = accounts.filter(({ plotId }) => plotId === old.id);
        const message = t('plots.moveMessage', { name: plotName(t, old) });
        const ofWork = {
          title: t('plots.workTitle', { count: done.length, name: plot.name }),
          message: [message, earlierWork.registerDoubt(old, plot)].filter(Boolean).join(' '),
          accept: () =>
            earlierWork
              .keepWater(old, plot)
              .then(() => activities.update(done, { plotId: plot.id })),
        };
        const ofAccounts = {
          title: t('plots.accountsTitle', { count: booked.length, name: plot.name }),
          message,
          accept: () => transactions.update(booked, { plotId: plot.id }),
        };
        return [...(done.length > 0 ? [ofWork] : []), ...(booked.length > 0 ? [ofAccounts] : [])];
      });
    return [...ofFinds, ...ofHoses, ...ofTheRest];
  }

  async function make(offers: readonly Offer[]) {
    for (const { accept, ...question } of offers) {
      if (!(await confirm({ ...question, action: t('plots.assign'), cancel: t('plots.notNow') })))
        continue;
      // A deletion's Undo would bring the plot back without what is moved here.
      hideToast();
      await accept();
    }
  }

  return { offersFor, make };
}
