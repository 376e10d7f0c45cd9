import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { files } from '@/db/files';

import { PLOT_A } from '../support/farm';
import { kill, launch, launchInFarm, press } from './support/app';
import { gps } from './support/fakeGps';
import { library, pages } from './support/fakeWebView';

const TILES = { attribution: 'Test imagery', maxZoom: 19, storeAs: 'test' };
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
let tilesArrive = true;

/** React Native's own `Response` has no stream, unlike the one from expo/fetch. */
const reply = (content, type) => ({
  status: 200,
  headers: { get: () => type },
  body: Readable.toWeb(Readable.from([Buffer.from(content)])),
});

const realFetch = global.fetch;
global.fetch = async (url, options) => {
  if (url.includes('/tiles/')) {
    if (!tilesArrive) throw new TypeError('Network request failed');
    return reply(JPEG, 'image/jpeg');
  }
  const response = await realFetch(url, options);
  if (!url.endsWith('/config')) return response;
  return reply(
    JSON.stringify({ ...(await json(response.body)), tiles: TILES }),
    'application/json',
  );
};

async function openMap() {
  await press('Map', 'tab');
  const layout = { x: 0, y: 0, width: 360, height: 400 };
  fireEvent(await screen.findByTestId('map-ground'), 'layout', { nativeEvent: { layout } });
  await screen.findByText('Secret oaks');
}

/** The frame is at least three tiles by three. */
const untilPainted = () =>
  waitFor(() => {
    const tiles = [...pages].flatMap(({ elements }) => [...elements]);
    expect(tiles.length).toBeGreaterThanOrEqual(9);
    for (const { style } of tiles) {
      expect(style).toMatchObject({
        zIndex: 18,
        backgroundImage: expect.stringMatching(/data:image/),
      });
    }
  });

test('the webview gets each picture once and no words, and they are there without signal', async () => {
  const inject = jest.spyOn(library.WebView.prototype, 'injectJavaScript');
  const { member } = await launchInFarm({
    rows: { plots: [{ name: 'Secret oaks', polygon: PLOT_A }] },
  });
  await openMap();
  await untilPainted();
  expect(JSON.stringify(inject.mock.calls)).not.toMatch(new RegExp(`Secret|${member.token}`));

  inject.mockClear();
  const moves = Array.from({ length: 10 }, (_, step) => ({
    state: State.ACTIVE,
    translationX: step + 1,
    numberOfPointers: 1,
  }));
  await act(async () => fireGestureHandler(getByGestureTestId('map-pan'), moves));
  await screen.findByRole('button', { name: 'Back to the farm' });
  await waitFor(() => expect(inject).toHaveBeenCalledTimes(1));
  expect(inject.mock.calls[0][0]).not.toContain('data:');

  await press('My position');
  await waitFor(() => expect(gps.isWatched()).toBe(true));
  await press('Back to the farm');
  inject.mockClear();
  for (const corner of PLOT_A) act(() => gps.report(corner));
  await screen.findByLabelText('You are here');
  await press('Harvests', 'checkbox');
  expect(inject).not.toHaveBeenCalled();

  const [dead] = pages;
  act(() => dead.die());
  await waitFor(() => expect(pages.has(dead)).toBe(false));
  await untilPainted();

  await kill();
  tilesArrive = false;
  launch();
  await openMap();
  await untilPainted();
  expect((await files.list(`tiles/${member.user.id}/seen`)).length).toBeGreaterThanOrEqual(9);
});
