export const LIMITS = {
  farmName: 60,
  name: 60,
  /** A bag's label is shown very large. */
  bagLabel: 8,
  shortText: 200,
  notes: 2000,
  weightG: 2000,
  totalWeightG: 1_000_000,
  /** Heavier finds are rare enough to be a slip of the thumb. */
  confirmWeightG: 500,
  warnAccuracyM: 25,
  /** A vaguer fix could lie in any plot. */
  plotAccuracyM: 100,
  vertices: 200,
  trees: 1_000_000,
  amountCents: 1_000_000_000,
  linkedHarvests: 1000,
  fieldsPerType: 6,
  /** Retired fields and options stay for good, so they have a ceiling of their own. */
  fieldsEver: 60,
  options: 20,
  optionsEver: 100,
  dueSoonDays: 14,
  inviteDays: 7,
  batch: 500,
  bodyBytes: 4 * 1024 * 1024,
  /** Of each table, in one page of a pull. */
  pageBytes: 1_500_000,
  nesting: 12,
  /** On one entry. */
  photos: 4,
  photoBytes: 1024 * 1024,
} as const;
