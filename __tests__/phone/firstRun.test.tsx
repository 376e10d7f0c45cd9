import { screen } from '@testing-library/react-native';

import { keychain } from '@/services/keychain';

import { kill, launch, press, testServer, type } from './support/app';

test('a newcomer signs in, creates a farm and finds it open at the next start', async () => {
  const email = `${Math.random().toString(36).slice(2)}@example.com`;
  launch();
  await type('Email', ` ${email.toUpperCase()} `);
  await press('Send code');
  await screen.findByLabelText('Code');
  await type('Code', await testServer('GET', `/test/code/${email}`));
  await press('Sign in');
  await press('Create farm');
  await type('Farm name', 'North Oaks');
  await press('Create farm');
  expect(await screen.findByText('0.00 kg')).toBeOnTheScreen();
  expect(JSON.parse(await keychain.read()).token).toHaveLength(43);

  await kill();
  launch();
  await press('All sent');
  expect(await screen.findByText(/has reached the server/)).toBeOnTheScreen();
});
