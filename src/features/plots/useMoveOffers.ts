import { confirm } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import { plotName } from '@/core/notebook/vocabulary';
import type { Land } from '@/domain/geometry';
import { rowsOf } from '@/domain/totals';
import { useDays, useRepository, useRows, useRowsById } from '@/stores/rows';

import { hoseMovesFor, movesFor, replaces, type NamedLand } from './moves';

/** After a boundary is saved, offers to file finds, hoses and work under the plots that now hold them. */
export function useMoveOffers() {
  const t = useT();
  const plots = useRowsById('plots');
  const allHoses = useRows('hoses');
  const [finds, dug, work] = [useDays('harvests'), useDays('digs'), useDays('activities')];
  const harvests = useRepository('harvests');
  const digs = useRepository('digs');
  const hoses = useRepository('hoses');
  const activities = useRepository('activities');
  const agrees = (title: string, message: string) =>
    confirm({ title, message, action: t('plots.assign'), cancel: t('plots.notNow') });

  async function offerFinds(saved: NamedLand, before: Land | undefined, others: NamedLand[]) {
    const all = [...rowsOf(finds), ...rowsOf(dug)];
    for (const { from, to, rows } of movesFor(saved, before, others, all)) {
      const weighed = rows.filter((row) => 'weightG' in row);
      const holes = rows.filter((row) => 'condition' in row);
      const bagIds = new Set(weighed.map(({ digId }) => digId));
      const count = weighed.length + holes.filter(({ id }) => !bagIds.has(id)).length;
      const left = plots.get(from ?? '');
      const name = from === saved.id ? saved.name : left && plotName(t, left);
      const message = name ? t('plots.moveMessage', { name }) : t('plots.assignMessage');
      if (!(await agrees(t('plots.assignTitle', { count, name: to.name }), message))) continue;
      await digs.update(holes, { plotId: to.id });
      await harvests.update(weighed, { plotId: to.id });
    }
  }

  async function offerHoses(saved: NamedLand, others: NamedLand[]) {
    for (const { to, rows } of hoseMovesFor(saved, others, allHoses)) {
      const title = t('plots.hoses.assignTitle', { count: rows.length, name: to.name });
      const labels = rows.map(({ label }) => label).join(', ');
      if (await agrees(title, labels)) await hoses.update(rows, { plotId: to.id });
    }
  }

  /** An activity has no position, so it can only follow its plot as a whole. */
  async function offerWork(saved: NamedLand) {
    for (const old of [...plots.values()].filter((one) => one.deletedAt && replaces(saved, one))) {
      const rows = rowsOf(work).filter(({ plotId }) => plotId === old.id);
      if (rows.length === 0) continue;
      const title = t('plots.workTitle', { count: rows.length, name: saved.name });
      const message = t('plots.workMessage', { name: plotName(t, old) });
      if (await agrees(title, message)) await activities.update(rows, { plotId: saved.id });
    }
  }

  return async (saved: NamedLand, before: Land | undefined) => {
    const others = [...plots.values()].filter(({ id, deletedAt }) => id !== saved.id && !deletedAt);
    await offerFinds(saved, before, others);
    await offerHoses(saved, others);
    if (!before?.polygon.length) await offerWork(saved);
  };
}
