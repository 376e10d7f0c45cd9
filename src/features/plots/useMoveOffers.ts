import { confirm } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import { plotName } from '@/core/notebook/vocabulary';
import { rowsOf } from '@/domain/totals';
import { useDays, useRepository, useRows, useRowsById } from '@/stores/rows';

import { hoseMovesFor, movesFor, replaces, type NamedLand } from './moves';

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

/** Offers to file finds, hoses and work under the plots that now hold them. */
export function useMoveOffers() {
  const t = useT();
  const plots = useRowsById('plots');
  const allHoses = useRows('hoses');
  const [finds, dug, work] = [useDays('harvests'), useDays('digs'), useDays('activities')];
  const harvests = useRepository('harvests');
  const digs = useRepository('digs');
  const hoses = useRepository('hoses');
  const activities = useRepository('activities');

  function offersFor(plot: NamedLand, { before, deleted }: Occasion = {}): Offer[] {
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
    // An activity has no position, so it can only follow its plot as a whole.
    const ofWork = (before?.polygon.length ? [] : replaced)
      .map((old) => ({
        old,
        rows: inQuestion(rowsOf(work)).filter(({ plotId }) => plotId === old.id),
      }))
      .filter(({ rows }) => rows.length > 0)
      .map(({ old, rows }) => ({
        title: t('plots.workTitle', { count: rows.length, name: plot.name }),
        message: t('plots.moveMessage', { name: plotName(t, old) }),
        accept: () => activities.update(rows, { plotId: plot.id }),
      }));
    return [...ofFinds, ...ofHoses, ...ofWork];
  }

  async function make(offers: readonly Offer[]) {
    for (const { accept, ...question } of offers) {
      if (await confirm({ ...question, action: t('plots.assign'), cancel: t('plots.notNow') }))
        await accept();
    }
  }

  return { offersFor, make };
}
