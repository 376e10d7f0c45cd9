import type { PlacedTile } from './tiles';

/** Hides the hairlines that rounding leaves between tiles. */
const OVERLAP = 0.5;

export function TileLayer({ tiles }: { tiles: PlacedTile[] }) {
  const coarsestFirst = [...tiles].sort((a, b) => b.size - a.size);
  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}>
      {coarsestFirst.map(({ key, uri, left, top, size }) => (
        <img
          key={key}
          src={uri}
          alt=""
          style={{
            position: 'absolute',
            left,
            top,
            width: size + OVERLAP,
            height: size + OVERLAP,
            maxWidth: 'none',
          }}
        />
      ))}
    </div>
  );
}
