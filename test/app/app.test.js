// One file for all that needs the whole app, because each test file loads the app afresh.
import { describeDevice } from './suites/device';
import { describeNetwork } from './suites/network';
import { describePhotos } from './suites/photos';
import { describeScreens } from './suites/screens';
import { launch, uninstall } from './support/device';
import { startServer } from './support/server';

const stage = {
  open: (path, signIn = stage.town.signIn) => launch(stage.server.url, { path, signIn }),
};

beforeAll(async () => {
  // A real server answers when it likes, so React must not expect each update inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  stage.server = await startServer();
  stage.town = await stage.server.ask('fillTown');
});
afterAll(() => stage.server.stop());

// The bottom sheet says this because a test's views have no native side.
const NO_HANDLE = "Couldn't find the scrollable node handle id!";
const complaints = [];
for (const level of ['error', 'warn'])
  jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));

afterEach(async () => {
  await uninstall();
  jest.clearAllMocks();
  expect(complaints.splice(0).filter((words) => words !== NO_HANDLE)).toEqual([]);
});

describe('screens', () => describeScreens(stage));
describe('network', () => describeNetwork(stage));
describe('photos', () => describePhotos(stage));
describe('device', () => describeDevice(stage));
