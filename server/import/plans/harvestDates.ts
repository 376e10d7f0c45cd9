import { dayOf, makeDay, seasonLabel, seasonOf, seasonRange } from '@/domain/calendar';
import { remembered } from '@/domain/remembered';

import { RowProblem } from '../outcomes';
import { wordsOf } from '../table/cells';
import { dateColumn, momentOn, seasonIn, type Moment } from '../table/dates';
import type { Grid } from '../table/grid';
import type { Line } from '../table/lines';
import { HEADINGS } from '../table/words';
import { required, type FarmFacts } from './plan';

const SEASONS_OFFERED = 12;

/** Reads a row's date or, in a table without dates, its season. */
export function harvestDates(grid: Grid, farm: FarmFacts): (line: Line) => Moment {
  const { timeZone, seasonStartMonth: startMonth } = farm;
  const today = dayOf(farm.now, timeZone);
  const seasonNamed = remembered(seasonIn);

  function seasonOfRow(line: Line) {
    if (!grid.has('season')) {
      const answers = Array.from({ length: SEASONS_OFFERED }, (_, back) => ({
        value: seasonLabel(seasonOf(today, startMonth) - back, startMonth),
      }));
      throw grid.ask('seasonNeeded', { choice: 'fill', field: 'season', answers });
    }
    const text = required(grid.text(line, 'season') || null, 'season');
    const season = seasonNamed(text);
    if (!season) throw new RowProblem({ code: 'invalidDate', field: 'season' }, text);
    return season;
  }

  function wholeSeason(line: Line): Moment {
    const season = seasonOfRow(line);
    // Well inside it, so that it stays there if the farm moves its season's start.
    const inside = makeDay(season, startMonth + 2, 15);
    const day = today >= seasonRange(season, startMonth).from && today < inside ? today : inside;
    return { ...momentOn(day, timeZone), key: String(season) };
  }
  if (!grid.has('occurredAt')) return wholeSeason;

  const heading = wordsOf(grid.headingOf('season') ?? 'season');
  let firstMonth: number | undefined;
  function yearFor(line: Line, month: number) {
    firstMonth ??= month;
    // A sheet or a column called 2024 is that year, unless its rows begin as a season does.
    const meansYears = HEADINGS.season.includes(heading)
      ? HEADINGS.year.includes(heading)
      : firstMonth < startMonth;
    const isYear = meansYears && /^\d{4}$/.test(grid.text(line, 'season'));
    return seasonOfRow(line) + Number(month < startMonth && !isYear);
  }
  const dateOf = dateColumn(grid, 'occurredAt', farm, yearFor);
  return (line) => required(dateOf(line), 'occurredAt');
}
