import { fireEvent, screen } from '@testing-library/react-native';

import { createApi } from '@/services/api';
import { presetServer } from '@/services/serverUrl';

import { launchInFarm, press, type } from './support/app';

test('a dog with a photo and a sale reach the server, and an invite is made', async () => {
  const { member, onServer } = await launchInFarm();
  await press('Dogs', 'tab');
  await press('Add dog');
  await type('Name', 'Luna');
  await press('Choose photo');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await press('Save');
  await screen.findByRole('button', { name: /Luna/ });
  const [{ photoUrl }] = await onServer('dogs');
  const photo = await createApi({ baseUrl: presetServer(), token: member.token })('GET', photoUrl);
  expect(Buffer.from(photo).toString()).toContain('truffle.heic');

  await press('More', 'tab');
  await press('Accounting');
  await press('Add transaction');
  await type('Amount', '19,99');
  await type('Category', 'Market');
  await press('Save');
  await screen.findByRole('button', { name: /Market/ });
  expect(await onServer('transactions')).toMatchObject([{ amountCents: 1999 }]);

  await press('Back');
  await press('Members');
  // Not awaited: the button's promise lasts until its dialog is answered.
  fireEvent.press(await screen.findByRole('button', { name: 'Invite' }));
  await press('Worker');
  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
});
