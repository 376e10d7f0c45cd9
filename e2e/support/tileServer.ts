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

/** Tiles of bare ground with a magenta survey mark painted on it at `mark`. */
export async function startTileServer(mark) {
  const tiles = { failing: false, requests: [] };
  const http = await listen(
    (request) => {
      const [zoom, row, column] = new URL(request.url).pathname.split('/').slice(1).map(Number);
      tiles.requests.push({ zoom, url: request.url });
      if (tiles.failing) return new Response('Down for maintenance', { status: 503 });
      const { x, y } = worldPixel(mark, zoom);
      const picture = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 256 256">
        <rect width="256" height="256" fill="#7d7a5a"/>
        <circle cx="${x - column * 256}" cy="${y - row * 256}" r="20" fill="magenta"/>
      </svg>`;
      return new Response(picture, { headers: { 'content-type': 'image/svg+xml' } });
    },
    { HOST: '127.0.0.1', PORT: 0 },
  );
  return Object.assign(tiles, { template: `${http.url}/{z}/{y}/{x}`, stop: () => http.close() });
}
