import { screen } from '@testing-library/react-native';

import { storage } from '@/db/storage';
import { useSettings } from '@/stores/settings';

import { kill, launch, launchInFarm, press } from './support/app';

test('a language chosen under More rewords the open screens, and stays after a restart', async () => {
  const find = { occurredAt: Date.now(), weightG: 85, grade: 'first', species: 'Tuber aestivum' };
  await launchInFarm({ rows: { harvests: [find] } });
  await screen.findByText('85 g · 1 find');
  await press('More', 'tab');
  await press(/^Language/);
  await press('Italiano', 'radio');
  await screen.findByRole('button', { name: 'Lingua' });
  await press('Home', 'tab');
  expect(await screen.findByText('85 g · 1 ritrovamento')).toBeOnTheScreen();

  await kill();
  // A new process starts from the defaults, with only the phone's storage to go by.
  const kept = await storage.read(['settings']);
  useSettings.setState(useSettings.getInitialState());
  await storage.write([['settings', kept[0]]]);
  launch();
  await press('+ Raccolta');
  expect(await screen.findByRole('button', { name: 'Salva e continua' })).toBeOnTheScreen();
});
