import { confirm } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import type { Land } from '@/domain/geometry';
import { rowsOf } from '@/domain/totals';
import { useDays, useRepository, useRows, useRowsById } from '@/stores/rows';

import { hoseMovesFor, movesFor, type NamedLand } from './moves';

/** After a boundary is saved, offers to file finds and hoses under the plots that they now lie in. */
export function useMoveOffers() {
  const t = useT();
  const plots = useRowsById('plots');
  const allHoses = useRows('hoses');
  const [finds, dug] = [useDays('harvests'), useDays('digs')];
  const harvests = useRepository('harvests');
  const digs = useRepository('digs');
  const hoses = useRepository('hoses');
  const agrees = (title: string, message: string) =>
    confirm({ title, message, action: t('plots.assign'), cancel: t('plots.notNow') });

  async function offerFinds(saved: NamedLand, before: Land | undefined, others: NamedLand[]) {
    const all = [...rowsOf(finds), ...rowsOf(dug)];
    for (const { from, to, rows } of movesFor(saved, before, others, all)) {
      const weighed = rows.filter((row) => 'weightG' in row);
      const holes = rows.filter((row) => 'condition' in row);
      const bagIds = new Set(weighed.map(({ digId }) => digId));
      const count = weighed.length + holes.filter(({ id }) => !bagIds.has(id)).length;
      const name = from === saved.id ? saved.name : plots.get(from ?? '')?.name;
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

  return async (saved: NamedLand, before: Land | undefined) => {
    const others = [...plots.values()].filter(({ id, deletedAt }) => id !== saved.id && !deletedAt);
    await offerFinds(saved, before, others);
    await offerHoses(saved, others);
  };
}
