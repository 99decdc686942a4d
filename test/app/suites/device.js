import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, Share, StatusBar } from 'react-native';
import Toast from 'react-native-toast-message';
import SheetFrame from '../../../src/platform/phone/SheetFrame';
import { tokenVault } from '../../../src/platform/phone/tokenVault';
import { locateDevice } from '../../../src/services/location';
import { ME, serializeCache } from '../../../src/services/queryCache';
import { useChosenArea } from '../../../src/stores/area';
import { useDrafts } from '../../../src/stores/drafts';
import { toast } from '../../../src/utils/toast';
import { see, tap } from '../support/device';

const topList = () => screen.UNSAFE_getAllByType(FlashList).at(-1).props;

const pickDate = Platform.select({
  android: async (date) =>
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date)),
  ios: async (date) => {
    await see('Done');
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    await tap('Done');
  },
});

export const describeDevice = (stage) => {
  test('a sign-in that the keychain kept through an uninstall is dropped', async () => {
    await tokenVault.write(stage.town.signIn);
    await stage.open('', null);
    await see('Sign in or join');
    expect(await tokenVault.read()).toBeNull();
  });

  test('the stored cache is a value that Android can read back: the profile, then the newest', () => {
    const query = (queryKey, dataUpdatedAt) => ({
      queryKey,
      state: { dataUpdatedAt, data: { text: 'क'.repeat(50_000) } },
    });
    const queries = [query(ME, 0), ...Array.from({ length: 40 }, (_, n) => query([n], n + 1))];
    const value = serializeCache({ clientState: { queries } });
    expect(Buffer.byteLength(value)).toBeLessThan(2e6);
    const keys = JSON.parse(value).clientState.queries.map(({ queryKey }) => queryKey);
    expect(keys.slice(0, 3)).toEqual([ME, [39], [38]]);
  });

  test('1 March, picked at 00:15 in India, is 1 March', async () => {
    await stage.open('new-agreement');
    await tap('Start date');
    await pickDate(new Date('2027-02-28T18:45:00Z'));
    await see('1 Mar 2027');
    const [draft] = Object.values(useDrafts.getState().forms);
    expect(draft.values.startDate).toBe('2027-03-01');
  });

  test('the last known position is offered as an area, for the user to confirm', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValueOnce({
      coords: { latitude: 18.55, longitude: 73.94 },
    });
    await stage.open('');
    await tap('Choose your locality');
    await tap('Use my location');
    await see('Is this where you are?');
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
    expect(useChosenArea.getState().area).toBeNull();
  });

  test('a location that is refused, or never comes, leads to typing the area', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await expect(locateDevice()).rejects.toThrow('Location is off for Pakka');

    jest.useFakeTimers();
    const outcome = locateDevice().catch(({ message }) => message);
    await jest.advanceTimersByTimeAsync(10_000);
    jest.useRealTimers();
    expect(await outcome).toMatch(/couldn't find your location/);
  });

  test('an ad is never recycled as a post', async () => {
    await stage.open('');
    await see(/No water on Thursday/);
    const { data, getItemType } = topList();
    expect(data.map(getItemType).slice(7)).toEqual(['item', 'ad', 'item']);
  });

  test('a chat is drawn from its end, and rises with the keyboard', async () => {
    await stage.open(`chat/${stage.town.thread.id}`);
    await see('Block or report');
    await waitFor(() =>
      expect(topList().maintainVisibleContentPosition).toMatchObject({
        startRenderingFromBottom: true,
      }),
    );
    const lifted = within(screen.UNSAFE_getByProps({ behavior: 'padding' }));
    expect(lifted.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('a sheet puts the keyboard away, has inputs that it can lift, and closes on Back', async () => {
    jest.spyOn(Keyboard, 'dismiss');
    jest.spyOn(BackHandler, 'addEventListener');
    const openSheets = () =>
      screen.UNSAFE_getAllByType(SheetFrame).filter(({ props }) => props.isOpen).length;
    await stage.open('my-properties');
    Keyboard.dismiss.mockClear();
    await tap('Add a property');
    await see('Address');
    expect(Keyboard.dismiss).toHaveBeenCalled();
    expect(screen.UNSAFE_getAllByType(BottomSheetTextInput.type).length).toBe(1);
    expect(openSheets()).toBe(1);

    const [, pressBack] = BackHandler.addEventListener.mock.lastCall;
    expect(await act(async () => pressBack())).toBe(true);
    expect(openSheets()).toBe(0);
  });

  test('a toast is spoken, and stays clear of the keyboard', async () => {
    await stage.open('', null);
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    jest.spyOn(Toast, 'show');
    act(() => toast.done('Saved'));
    await see('Saved');
    expect(Toast.show.mock.lastCall[0].position).toBe('top');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });

  test('the status bar is light over Home, and dark once Home is covered', async () => {
    const barStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
    await stage.open('');
    await see('Community');
    expect(barStyle()).toBe('light-content');
    await tap('Community');
    await see('Back');
    expect(barStyle()).toBe('dark-content');
  });

  test('a shared listing is a web address, which opens without the app', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({});
    const path = `listing/${stage.town.flat.id}`;
    await stage.open(path);
    await tap('Share');
    expect(Share.share.mock.lastCall[0].message).toContain(`${stage.server.url}/${path}`);
  });
};
