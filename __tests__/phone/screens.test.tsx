import { screen } from '@testing-library/react-native';

import { launchInFarm, press, type } from './support/app';

test('rain is logged from Home, and every tab opens', async () => {
  const { onServer } = await launchInFarm();
  await press('+ Activity');
  await press('Rainfall');
  await type('Rain', '12,5');
  await press('Save');
  await screen.findByText('12.5 mm');
  expect(await onServer('activities')).toMatchObject([{ values: { mm: 12.5 } }]);

  for (const tab of ['Log', 'Map', 'Harvest', 'Dogs', 'More']) {
    await press(tab, 'tab');
    expect(await screen.findByRole('heading', { name: tab })).toBeOnTheScreen();
  }
});
