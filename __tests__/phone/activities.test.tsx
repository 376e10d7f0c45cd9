import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { PLOT_A } from '../support/farm';
import { kill, launch, launchInFarm, press, type } from './support/app';

test('an irrigation of two plots survives a kill, and is shown in the Log', async () => {
  const plots = ['Plot A', 'Plot B'].map((name) => ({ name, polygon: PLOT_A }));
  const { onServer } = await launchInFarm({ role: 'worker', rows: { plots } });
  await press('+ Activity');
  await press('Irrigation');
  await type('Litres', '1 200,5');
  await press('Plot A', 'checkbox');
  await press('Plot B', 'checkbox');
  await press('Yesterday');
  expect(await onServer('activities')).toEqual([]);

  await kill();
  launch();
  await press('+ Activity');
  await press(/Unfinished/);
  await press('Save');
  expect(await screen.findByText('2 entries · 2,401 L')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  const saved = await onServer('activities');
  expect(saved.map(({ values }) => values)).toEqual([{ litres: 1200.5 }, { litres: 1200.5 }]);
  expect(new Set(saved.map(({ plotId }) => plotId)).size).toBe(2);

  await press('Search');
  await type('Search', 'irrigation plot b');
  await waitFor(() => expect(screen.getByText('1 entry · 1,201 L')).toBeOnTheScreen());
});

test('a save for three plots that fails half-way doubles nothing when tried again', async () => {
  const plots = ['Plot A', 'Plot B', 'Plot C'].map((name) => ({ name, polygon: PLOT_A }));
  const { onServer } = await launchInFarm({ rows: { plots } });
  await press('+ Activity');
  await press('Rainfall');
  await type('Rain', '20');
  for (const { name } of plots) await press(name, 'checkbox');
  expect(await onServer('activities')).toEqual([]);

  AsyncStorage.multiSet.mockImplementationOnce(async (entries) => {
    await AsyncStorage.multiSet(entries.slice(0, 2));
    throw new Error('I/O error');
  });
  await press('Save');
  await screen.findByText(/^Not saved:/);
  await press('Save');
  await screen.findByText('3 entries · 20 mm');
  expect(await onServer('activities')).toHaveLength(3);
});
