import type { Tile } from './tiles';

/** Hides the hairlines that rounding leaves between tiles. */
const OVERLAP = 0.5;

export function TileLayer({ tiles }: { tiles: Tile[] }) {
  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}>
      {tiles.map(({ url, left, top, size }) => (
        // A background, since one that fails to load leaves no broken-image mark.
        <div
          key={url}
          style={{
            position: 'absolute',
            left,
            top,
            width: size + OVERLAP,
            height: size + OVERLAP,
            backgroundImage: `url(${JSON.stringify(url)})`,
            backgroundSize: '100% 100%',
          }}
        />
      ))}
    </div>
  );
}
