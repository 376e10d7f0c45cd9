import { addDays } from '@/domain/calendar';

import type { Authored, Plan } from './plan';

const DOGS = [
  { name: 'Luna', breed: 'Lagotto Romagnolo', active: true },
  { name: 'Trufo', breed: 'Spanish Water Dog', active: true },
  { name: 'Canela', breed: 'Labrador Retriever', active: false },
];

const CARE = [
  { kind: 'vaccination', product: 'Rabies', everyDays: 365, firstDueIn: 10 },
  { kind: 'treatment', product: 'Worming tablet', everyDays: 90, firstDueIn: 35 },
] as const;

export function generateKennel({ chance, today }: Plan) {
  const dogs = DOGS.map((dog, index): Authored<'dogs'> => ({
    ...dog,
    id: chance.id(),
    by: 'owner',
    birthDate: addDays(today, -1400 * (index + 1)),
  }));
  const careEvents = dogs
    .filter(({ active }) => active)
    .flatMap((dog, index) =>
      CARE.flatMap(({ kind, product, everyDays, firstDueIn }) =>
        [3, 2, 1].map((roundsAgo): Authored<'careEvents'> => {
          const date = addDays(today, firstDueIn + index * 40 - roundsAgo * everyDays);
          const nextDueDate = addDays(date, everyDays);
          return {
            id: chance.id(),
            by: 'manager',
            dogId: dog.id,
            kind,
            product,
            date,
            nextDueDate,
          };
        }),
      ),
    );
  return { dogs, careEvents };
}
