import { screen } from '@testing-library/react-native';

import { useSession } from '@/stores/session';

import device from '../releases/0.1.0/device.json';
import { kill, launch, launchInFarm, press } from './support/app';

const draftOfKind = (wanted) =>
  Object.entries(device.storage)
    .filter(([key]) => key.includes('/drafts/'))
    .map(([, text]) => JSON.parse(text))
    .find(({ kind }) => kind === wanted);

test('an activity and a plot that 0.1.0 left unfinished open as they were typed', async () => {
  const { farm, onServer } = await launchInFarm();
  const drafts = ['activity', 'plot'].map((kind) => ({ ...draftOfKind(kind), farmId: farm.id }));
  await useSession.getState().workspace.local.drafts.put(drafts);

  await press('+ Activity');
  await press(/Unfinished/);
  await press('Save');
  await screen.findByText('1 entry saved');
  expect(await onServer('activities')).toMatchObject([{ values: { mm: 14 }, tree: null }]);

  await kill();
  launch('/plots/new');
  expect(await screen.findByText(/^1 point/)).toBeOnTheScreen();
});
