import { ok } from '../support/client.js';
import { expect, test } from './support/fixtures.js';
import { setUpProfile, signIn } from './support/journeys.js';
import { checkScreen } from './support/screens.js';
import { choose, field, fill, pickArea, see, tap } from './support/steps.js';

test('a new person signs in by code, and mistakes lose nothing', async ({ server, openApp }) => {
  const page = await openApp(null);
  await fill(page, { 'Mobile number': '12345' });
  await tap(page, 'Get code');
  await see(page, 'Enter a 10-digit Indian mobile number.');
  await checkScreen(page, 'sign-in');

  await fill(page, { 'Mobile number': '0९८२२०-12345' });
  await tap(page, 'Get code');
  await see(page, 'We texted it to +91 98220 12345.');
  const code = server.sms.lastCodeFor('+919822012345');
  const wrong = code === '111111' ? '222222' : '111111';
  await fill(page, { '6-digit code': wrong });
  await tap(page, 'Sign in');
  await see(page, 'That code is not right.');
  await expect(field(page, '6-digit code')).toHaveValue(wrong);
  await checkScreen(page, 'sign-in-code');

  await fill(page, { '6-digit code': code });
  await tap(page, 'Sign in');
  await tap(page, 'Continue');
  await see(page, 'Enter your name.');
  await checkScreen(page, 'new-profile');
  await setUpProfile(page, 'अदिती देशमुख');
  await checkScreen(page, 'home-new');
  await tap(page, 'Sell/Post', 'tab');
  await checkScreen(page, 'post');
});

test('asking for a code too soon counts the wait down', async ({ server, openApp }) => {
  const page = await openApp(null);
  await fill(page, { 'Mobile number': '9822012345' });
  await ok(server.nobody.post('/auth/otp/request', { phone: '9822012345' }));
  await tap(page, 'Get code');
  await expect(page.getByRole('button', { name: /^Try again in \d+ seconds/ })).toBeDisabled();
  await expect(field(page, 'Mobile number')).toHaveValue('9822012345');
});

test('a profile is edited, and signing out clears the device', async ({ server, openApp }) => {
  const asha = await server.signUp('Asha Rao');
  const page = await openApp(asha, '/profile');
  await see(page, 'Not verified');
  await checkScreen(page, 'profile');
  await tap(page, 'Edit profile');
  await pickArea(page, /^City/, 'bangalore', 'Bengaluru');
  await checkScreen(page, 'edit-profile');
  await tap(page, 'Save');
  await tap(page, 'My habits');
  await choose(page, 'Vegetarian');
  await checkScreen(page, 'habits');
  await tap(page, 'Save');
  await tap(page, 'Sign out');
  expect(await ok(asha.get('/me'))).toMatchObject({ city: 'Bengaluru', habits: { food: 'veg' } });

  await checkScreen(page, 'confirm');
  await tap(page, 'Yes, sign out');
  await see(page, 'Sign in or join');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify([localStorage, sessionStorage])))
    .not.toContain(asha.id);

  await test.step('the next person starts at Home', async () => {
    await expect(page).toHaveURL(`${server.url}/`);
    await signIn(page, '+919822012345', server.sms.lastCodeFor);
    await setUpProfile(page, 'Dev Patil');
  });
});
