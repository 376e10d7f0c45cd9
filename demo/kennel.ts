import { addDays } from '@/domain/calendar';

import type { Authored, Plan } from './plan';

const CARE = [
  { kind: 'vaccination', everyDays: 365, firstDueIn: 10 },
  { kind: 'treatment', everyDays: 90, firstDueIn: 35 },
] as const;

export function generateKennel({ chance, today, words }: Plan) {
  const dogs = words.dogs.map((name, index): Authored<'dogs'> => ({
    name,
    breed: words.breeds[index] ?? null,
    // The oldest has retired.
    active: index < words.dogs.length - 1,
    id: chance.id(),
    by: 'owner',
    birthDate: addDays(today, -1400 * (index + 1)),
  }));
  const careEvents = dogs
    .filter(({ active }) => active)
    .flatMap((dog, index) =>
      CARE.flatMap(({ kind, everyDays, firstDueIn }) =>
        [3, 2, 1].map((roundsAgo): Authored<'careEvents'> => {
          const date = addDays(today, firstDueIn + index * 40 - roundsAgo * everyDays);
          const nextDueDate = addDays(date, everyDays);
          return {
            id: chance.id(),
            by: 'manager',
            dogId: dog.id,
            kind,
            product: words.care[kind],
            date,
            nextDueDate,
          };
        }),
      ),
    );
  return { dogs, careEvents };
}
