import { useEffect, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { PlacedTile } from './tiles';

// Tiles are backgrounds, which leave no broken-image mark, and overlap to hide hairlines.
// A key starts with its zoom, which puts the sharper ones on top.
const PAGE = {
  html: `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>
  body { position: fixed; inset: 0; margin: 0; overflow: hidden }
  div { position: absolute; background-size: 100% 100% }
</style>
<body>
<script>
  let shown = new Map();
  function showTiles(tiles) {
    const before = shown;
    shown = new Map();
    for (const { key, uri, left, top, size } of tiles) {
      const tile = before.get(key) || document.body.appendChild(document.createElement('div'));
      before.delete(key);
      shown.set(key, tile);
      tile.style.left = left + 'px';
      tile.style.top = top + 'px';
      tile.style.width = tile.style.height = size + 0.5 + 'px';
      tile.style.zIndex = parseInt(key);
      if (uri) tile.style.backgroundImage = 'url(' + JSON.stringify(uri) + ')';
    }
    for (const tile of before.values()) tile.remove();
  }
</script>`,
};

const CLEAR = { flex: 1, backgroundColor: 'transparent' };

/**
 * A fixed page that is told its tiles once it has loaded. It is no DOM component, because on
 * Android react-native-webview hands one its props after the page has looked for them.
 */
export function TileLayer({ tiles }: { tiles: PlacedTile[] }) {
  const webView = useRef<WebView>(null);
  const [loads, setLoads] = useState(0);
  // The system ends a webview's process when memory runs short.
  const [deaths, setDeaths] = useState(0);
  const replace = () => setDeaths((count) => count + 1);
  const sent = useRef({ loads, keys: new Set<string>(), layout: '' });
  useEffect(() => {
    if (loads === 0) return;
    // A picture crosses the bridge once, and after that only its position does.
    const known = sent.current.loads === loads ? sent.current.keys : undefined;
    const layout = tiles.map(({ key, left, top, size }) => [key, left, top, size]).join();
    if (known && layout === sent.current.layout) return;
    const news = tiles.map((tile) => (known?.has(tile.key) ? { ...tile, uri: undefined } : tile));
    sent.current = { loads, keys: new Set(tiles.map(({ key }) => key)), layout };
    webView.current?.injectJavaScript(`showTiles(${JSON.stringify(news)}); true`);
  }, [tiles, loads]);
  return (
    <WebView
      key={deaths}
      ref={webView}
      source={PAGE}
      originWhitelist={['about:*']}
      style={CLEAR}
      scrollEnabled={false}
      // iOS would push the tiles clear of the notch, and so away from the geometry.
      contentInsetAdjustmentBehavior="never"
      onLoadEnd={() => setLoads((count) => count + 1)}
      onContentProcessDidTerminate={replace}
      onRenderProcessGone={replace}
    />
  );
}
