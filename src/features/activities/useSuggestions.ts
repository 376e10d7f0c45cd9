import { useT } from '@/core/i18n';
import { searchText } from '@/core/searchText';
import { builtInType } from '@/domain/builtInTypes';
import { useDays } from '@/stores/rows';

const SHOWN = 8;
const HOST_TREES = [
  'holmOak',
  'downyOak',
  'hazel',
  'portugueseOak',
  'kermesOak',
  'englishOak',
  'hornbeam',
  'lime',
] as const;

/** The farm's earlier values of a text field that match what is typed, latest first. */
export function useSuggestions(typeId: string, key: string, typed: string): string[] {
  const t = useT();
  const earlier = useDays('activities')
    .flatMap(({ rows }) => rows)
    .flatMap((row) => (row.typeId === typeId ? (row.values[key] ?? []) : []))
    .map(String);
  const usual =
    builtInType(typeId)?.key === 'planting' && key === 'species'
      ? HOST_TREES.map((tree) => t(`activities.hostTrees.${tree}`))
      : [];
  const wanted = searchText(typed.trim());
  return [...new Set([...earlier, ...usual])]
    .filter((value) => value !== typed && searchText(value).includes(wanted))
    .slice(0, SHOWN);
}
