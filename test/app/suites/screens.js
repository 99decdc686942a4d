import { getPathFromState } from '@react-navigation/native';
import { PATHS } from '../../../rules/links';
import { TABS } from '../../../src/navigation/Tabs';
import { http } from '../../../src/services/http';
import { loaded, see, tap, type } from '../support/device';
import { nativeFaults } from '../support/nativeFaults';
import { TOUR } from '../support/tour';

const LINKS = { ...Object.fromEntries(TABS.map(({ name, path }) => [name, path])), ...PATHS };

const linkTo = (name, params) =>
  getPathFromState({ routes: [{ name, params }] }, { screens: LINKS }).slice(1);

const seeSound = async (content) => {
  await see(content);
  await loaded();
  expect(nativeFaults()).toEqual([]);
};

export const describeScreens = (stage) => {
  test('support/tour.js has a row for each screen in the navigator', () => {
    expect(Object.keys(TOUR).sort()).toEqual(Object.keys(LINKS).sort());
  });

  test.each(Object.entries(TOUR))('%s opens from its link', async (name, row) => {
    await stage.open(linkTo(name, row.params?.(stage.town)));
    await seeSound(row.shows);
    for (const [control, content] of row.taps ?? []) {
      await tap(control);
      await seeSound(content);
    }
  });

  test('a suspended person is told why', async () => {
    await stage.open('', await stage.server.ask('suspendedMember'));
    await seeSound('Asked for brokerage.');
  });

  test('a new install leads through signing in to a new profile', async () => {
    const phone = '9822012345';
    await stage.open('', null);
    await seeSound('Sign in or join');
    await type('Mobile number', phone);
    await tap('Get code');
    await seeSound('Enter the code');
    const { code } = await http.get('/dev/sms', { params: { phone } });
    await type(/digit code/, code);
    await tap('Sign in');
    await seeSound('Welcome to Pakka');
  });
};
