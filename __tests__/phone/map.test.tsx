import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PLOT_A } from '../support/farm';
import { launchInFarm, press } from './support/app';
import { gps } from './support/fakeGps';

/** The phone's webview: it keeps whatever the app hands it. */
const mockWebView = { opened: [], messages: [] };
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    mockWebView.opened.push(props.injectedJavaScriptObject);
    ref.current ??= { injectJavaScript: (script) => mockWebView.messages.push(script) };
    return null;
  },
}));
// In development the webview loads its page from Metro.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://127.0.0.1/' }),
}));

const TILES = { url: 'http://127.0.0.1/{z}/{x}/{y}', attribution: 'Test imagery', maxZoom: 19 };

const realFetch = global.fetch;
global.fetch = async (url, options) => {
  const response = await realFetch(url, options);
  if (!url.endsWith('/config')) return response;
  return { ...response, json: async () => ({ ...(await response.json()), tiles: TILES }) };
};

test('react-native-webview gets tile addresses alone, once for a whole pan', async () => {
  await launchInFarm({ rows: { plots: [{ name: 'Secret oaks', polygon: PLOT_A }] } });
  await press('Map', 'tab');
  const layout = { x: 0, y: 0, width: 360, height: 400 };
  fireEvent(await screen.findByTestId('map-ground'), 'layout', { nativeEvent: { layout } });
  await screen.findByText('Secret oaks');
  await waitFor(() => expect(mockWebView.messages).toHaveLength(1));

  const moves = Array.from({ length: 60 }, (_, step) => ({
    state: State.ACTIVE,
    translationX: step + 1,
    numberOfPointers: 1,
  }));
  await act(async () => fireGestureHandler(getByGestureTestId('map-pan'), moves));
  await screen.findByRole('button', { name: 'Back to the farm' });
  await waitFor(() => expect(mockWebView.messages).toHaveLength(2));

  await press('My position');
  await waitFor(() => expect(gps.isWatched()).toBe(true));
  await press('Back to the farm');
  await waitFor(() => expect(mockWebView.messages).toHaveLength(3));
  for (const corner of PLOT_A) act(() => gps.report(corner));
  await screen.findByLabelText('You are here');
  await press('Harvests', 'checkbox');
  expect(mockWebView.messages).toHaveLength(3);

  const everything = JSON.stringify(mockWebView);
  expect(everything).toContain('http://127.0.0.1/18/');
  expect(everything).not.toContain('Secret');
});
