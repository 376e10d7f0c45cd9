import { PNG } from 'pngjs';

import { listen } from '../../server/listen';

/** Web Mercator as tile services publish it, worked out apart from the app's own projection. */
function worldPixel({ lat, lng }, zoom) {
  const side = 256 * 2 ** zoom;
  const phi = (lat * Math.PI) / 180;
  return {
    x: ((lng + 180) / 360) * side,
    y: ((1 - Math.log(Math.tan(phi) + 1 / Math.cos(phi)) / Math.PI) / 2) * side,
  };
}

function paint(markX, markY) {
  const png = new PNG({ width: 256, height: 256, filterType: 0, deflateLevel: 1 });
  png.data.fill(Buffer.from([125, 122, 90, 255]));
  for (let y = Math.max(0, Math.floor(markY - 21)); y < Math.min(256, markY + 21); y++) {
    for (let x = Math.max(0, Math.floor(markX - 21)); x < Math.min(256, markX + 21); x++) {
      if (Math.hypot(x + 0.5 - markX, y + 0.5 - markY) > 20) continue;
      png.data.set([255, 0, 255], 4 * (y * 256 + x));
    }
  }
  return PNG.sync.write(png, png);
}

/**
 * Tiles of bare ground with a magenta survey mark painted on it at `mark`. While `answer` is set,
 * any response that it returns is sent instead.
 */
export async function startTileService(mark) {
  const tiles = { answer: undefined, requests: [] };
  const http = await listen(
    async ({ url, headers }) => {
      const [zoom, row, column] = new URL(url).pathname.split('/').slice(1).map(Number);
      const request = { zoom, row, column, url, headers: Object.fromEntries(headers) };
      tiles.requests.push(request);
      const { x, y } = worldPixel(mark, zoom);
      return (
        (await tiles.answer?.(request)) ?? new Response(paint(x - column * 256, y - row * 256))
      );
    },
    { HOST: '127.0.0.1', PORT: 0 },
  );
  return Object.assign(tiles, {
    template: `${http.url}/{z}/{y}/{x}?key=secret`,
    stop: () => http.close(),
  });
}

export const down = () => new Response('Down for maintenance', { status: 503 });
