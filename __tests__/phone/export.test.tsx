import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';

import { aHarvest } from '../support/farm';
import { launchInFarm, press } from './support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

test('a spreadsheet is written to a file in pieces, and handed to the share sheet', async () => {
  await launchInFarm({ rows: { harvests: [aHarvest({ tree: '3-12' })] } });
  await screen.findByText('85 g · 1 find');
  await press('Export');
  await press(/^Finds and activities/);
  await press('Create the file');
  await screen.findByText(/^Created notebook-.*\.xlsx$/);

  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  const sheet = unzipSync(await new File(uri).bytes())['xl/worksheets/sheet1.xml'];
  expect(mimeType).toMatch(/spreadsheetml/);
  expect(strFromU8(sheet)).toContain('>3-12</t>');
});
