import { screen } from '@testing-library/react-native';

import { createApi } from '@/services/api';
import { presetServer } from '@/services/serverUrl';

import { kill, launch, launchInFarm, press, type } from './support/app';
import { camera } from './support/fakeCamera';

afterEach(camera.reset);

async function onServerAs({ member }, path) {
  const bytes = await createApi({ baseUrl: presetServer(), token: member.token })('GET', path);
  return Buffer.from(bytes).toString('latin1').trim();
}

test('a Worker’s find gets a photo from the camera, which outlasts a kill', async () => {
  const phone = await launchInFarm({ role: 'worker' });
  await press('+ Harvest');
  await press('8');
  await press(/^Details/);
  camera.allowed = false;
  await press('Take photo');
  await screen.findByText(/^The camera is not allowed/);
  camera.allowed = true;
  await press('Take photo');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await phone.onServer('harvests');

  await kill();
  launch();
  await press('+ Harvest');
  await press('Resume');
  await screen.findByText(/1 photo/);
  await press('Save and next');
  await screen.findByText(/^Saved 8 g/);
  expect(screen.queryByText(/1 photo/)).toBeNull();
  const [{ photos }] = await phone.onServer('harvests');
  expect(await onServerAs(phone, photos[0])).toBe('\xff\xd8\xfffile:///truffle.heic 1024px');
});

test('Save waits for a picker that is slow to answer, and a PNG stays one that fits', async () => {
  const phone = await launchInFarm();
  await press('+ Activity');
  await press('Rainfall');
  await type('Rain', '12');
  let answer;
  camera.copied = new Promise((resolve) => (answer = resolve));
  camera.assets = [...camera.assets, { uri: 'file:///label.png', mimeType: 'image/png' }];
  await press('Choose photo');
  await screen.findByText('Preparing the photo…');
  await press('Save');
  expect(await phone.onServer('activities')).toEqual([]);

  answer();
  await screen.findByRole('tab', { name: 'Log' });
  const [{ photos }] = await phone.onServer('activities');
  expect(photos).toHaveLength(2);
  expect(await onServerAs(phone, photos[1])).toBe('\x89PNG\r\nfile:///label.png 717px');
});
