import type { IconName } from '@/components/icons';
import { canRead, manages, type Role } from '@/domain/roles';

export const FORMATS = {
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    /** A sheet's 1,048,576 rows, less the headings. */
    mostRows: 1_048_575,
  },
  csv: { mimeType: 'text/csv', mostRows: Infinity },
  /** About 300 pages, all held in memory. */
  pdf: { mimeType: 'application/pdf', mostRows: 5000 },
  geojson: { mimeType: 'application/geo+json', mostRows: Infinity },
};

export type FileFormat = keyof typeof FORMATS;

interface SubjectInfo {
  icon: IconName;
  /** The first is the usual one. */
  formats: readonly [FileFormat, ...FileFormat[]];
  /** It can be narrowed by the Log's filters. */
  filtered?: boolean;
  allows?: (role: Role) => boolean;
}

const SUBJECT_INFO = {
  entries: { icon: 'notebook-text', formats: ['xlsx', 'csv', 'pdf'], filtered: true },
  register: { icon: 'spray-can', formats: ['pdf', 'xlsx', 'csv'] },
  report: { icon: 'chart-column', formats: ['pdf'] },
  accounts: {
    icon: 'wallet',
    formats: ['xlsx', 'csv', 'pdf'],
    allows: (role) => canRead(role, 'transactions'),
  },
  spoiled: { icon: 'truffle', formats: ['xlsx', 'csv', 'pdf'], filtered: true },
  positions: { icon: 'map-pin', formats: ['geojson'], filtered: true, allows: manages },
} satisfies Record<string, SubjectInfo>;

export type Subject = keyof typeof SUBJECT_INFO;

export const SUBJECTS: Record<Subject, SubjectInfo> = SUBJECT_INFO;

export const subjectsFor = (role: Role): Subject[] =>
  (Object.keys(SUBJECTS) as Subject[]).filter(
    (subject) => SUBJECTS[subject].allows?.(role) ?? true,
  );

/** Letters of any alphabet and digits, with a hyphen for anything that a file system may refuse. */
export const fileNameOf = (parts: readonly string[], format: FileFormat): string =>
  `${parts
    .join('-')
    .replace(/[^\dA-Za-z\u00c0-\u1fff\u3040-\ud7a3]+/g, '-')
    .replace(/^-|-$/g, '')}.${format}`;
