import * as v from 'valibot';

import { distinctCorners, polygonProblem, withoutRepeats } from './geometry';
import { LIMITS } from './limits';
import { numberIn } from './values';

export const latitude = numberIn(-90, 90);
export const longitude = numberIn(-180, 180);

const points = v.pipe(
  v.array(v.object({ lat: latitude, lng: longitude })),
  // One more than the limit, for a ring that repeats its first corner.
  v.maxLength(LIMITS.vertices + 1, 'tooManyVertices'),
);

const ring = (problemOf: typeof polygonProblem) =>
  v.pipe(
    points,
    v.transform((corners) => distinctCorners(corners)),
    v.rawCheck(({ dataset, addIssue }) => {
      const message = dataset.typed && problemOf(dataset.value);
      if (message) addIssue({ message });
    }),
  );

/** A plot that a spreadsheet named has no corners until someone draws it. */
export const polygon = ring((corners) => (corners.length === 0 ? null : polygonProblem(corners)));

export const holes = v.pipe(
  v.array(ring(polygonProblem)),
  // With these a chunk of the cache still fits Android's 2 MB.
  v.check((rings) => rings.flat().length <= LIMITS.vertices, 'tooManyVertices'),
);

export const path = v.pipe(
  points,
  v.transform((line) => withoutRepeats(line)),
  v.minLength(2, 'tooFewPoints'),
  v.maxLength(LIMITS.vertices, 'tooManyVertices'),
);
