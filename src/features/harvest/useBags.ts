import { BAG_KIND, draftKind } from '@/db/drafts';
import { useDraftShelf } from '@/stores/drafts';
import { useRows } from '@/stores/rows';
import { useSession } from '@/stores/session';

import { plotIdOf, type Find } from './find';

/** A find that waits to be weighed. It is stored under the id that its harvest will have. */
export interface Bag extends Find {
  number: number;
  label: string;
}

export const BAG = draftKind<Bag>(BAG_KIND);

const initialsOf = (name: string) =>
  (name.match(/[^\s._-]+/g) ?? [])
    .slice(0, 2)
    .map(([letter]) => letter?.toUpperCase())
    .join('');

export function useBags() {
  const shelf = useDraftShelf(BAG);
  const plots = useRows('plots');
  const userName = useSession((session) =>
    session.status === 'signedIn' ? session.user.displayName : '',
  );
  const inOrder = () =>
    shelf
      .read()
      .map(({ value }) => value)
      .sort((a, b) => a.number - b.number);

  return {
    inOrder,
    has: (id: string) => shelf.read().some(({ key }) => key === id),
    put: (bag: Bag) => shelf.put(bag.id, bag),
    remove: (id: string) => shelf.remove(id),
    /** One write replaces the find's draft with the bag, so a kill leaves one or the other. */
    async add(find: Find): Promise<Bag> {
      const number = (inOrder().at(-1)?.number ?? 0) + 1;
      const bag: Bag = {
        ...find,
        number,
        label: [initialsOf(userName), number].filter(Boolean).join('-'),
        source: 'fixed',
        dated: true,
        capturing: false,
        plot: { id: plotIdOf(find, plots), chosen: find.plot?.chosen ?? false },
      };
      await shelf.put(bag.id, bag);
      return bag;
    },
  };
}
