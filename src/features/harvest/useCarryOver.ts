import { draftKind } from '@/db/drafts';
import type { Day } from '@/domain/calendar';
import { SPECIES } from '@/domain/species';
import { useDraftShelf } from '@/stores/drafts';
import { useFarm, useToday } from '@/stores/farm';
import { useRows } from '@/stores/rows';

import type { Carried } from './find';

const LAST_FIND = draftKind<Carried & { day: Day }>('lastFind');

/** The choices of this phone's last find. Only the species outlasts the day. */
export function useCarryOver() {
  const today = useToday();
  const farm = useFarm();
  const dogs = useRows('dogs');
  const shelf = useDraftShelf(LAST_FIND);

  function recall(): Carried {
    const last = shelf.read()[0]?.value;
    const todays = last?.day === today ? last : undefined;
    return {
      species: last?.species ?? SPECIES.melanosporum,
      grade: todays?.grade ?? 'first',
      dogId: dogs.find(({ id, active }) => active && id === todays?.dogId)?.id ?? null,
    };
  }

  /** Gives what the next find starts with. */
  function remember({ grade, species, dogId }: Carried): Carried {
    const carried = { grade: grade === 'broken' ? recall().grade : grade, species, dogId };
    // The find itself is stored already, and this only saves taps.
    shelf.put(`last-${farm.id}`, { ...carried, day: today }).catch(() => undefined);
    return carried;
  }

  return { recall, remember };
}
