import { render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Image, Linking } from 'react-native';
import PhotoViewer from '../../../src/platform/phone/PhotoViewer';
import { http } from '../../../src/services/http';
import { kill, see, tap, type } from '../support/device';

const heicPhotos = (count) => ({
  assets: Array.from({ length: count }, (_, n) => ({ uri: `file:///${n}.heic`, fileName: null })),
});

/** Like React Native's, and unlike Node's, it takes `{uri, name, type}` for a file. */
class PhoneFormData extends FormData {
  parts = [];
  append = (name, part) => this.parts.push(part);
}

export const describePhotos = (stage) => {
  const unreleased = new Set();
  let uploads;
  let interceptor;
  let formData;

  const nativeObject = (members) => {
    const object = { ...members, release: () => unreleased.delete(object) };
    unreleased.add(object);
    return object;
  };

  const manipulate = (uri) => {
    const size = { width: 4000, height: 3000 };
    const saveAsync = async ({ format }) => ({ uri: `${uri}.${size.width}.${format}` });
    return nativeObject({
      resize: (smaller) => Object.assign(size, smaller),
      renderAsync: async () => nativeObject({ ...size, saveAsync }),
    });
  };

  // A file's address means something only to a phone's own XMLHttpRequest.
  const catchUpload = (config) => {
    if (config.url !== '/media') return config;
    const adapter = async (sent) => {
      uploads.push({ ...sent, adapter: config.adapter });
      return { status: 201, data: { url: `/media/${crypto.randomUUID()}` } };
    };
    return { ...config, adapter };
  };

  beforeEach(() => {
    uploads = [];
    ImageManipulator.manipulate.mockImplementation(manipulate);
    interceptor = http.interceptors.request.use(catchUpload);
    formData = globalThis.FormData;
    globalThis.FormData = PhoneFormData;
  });
  afterEach(() => {
    http.interceptors.request.eject(interceptor);
    globalThis.FormData = formData;
  });

  const addPhoto = async (source) => {
    await tap('Add photo');
    await tap(source);
  };
  const uploaded = (count) => waitFor(() => expect(uploads.length).toBe(count));

  test('a HEIC with no name goes up as a smaller JPEG, in a form, through XHR', async () => {
    Picker.launchImageLibraryAsync.mockResolvedValueOnce(heicPhotos(1));
    await stage.open('new-item');
    await addPhoto('Choose from your photos');
    await uploaded(1);

    const [{ data, headers, adapter, timeout }] = uploads;
    expect(data.parts).toEqual([
      { uri: 'file:///0.heic.1600.jpeg', name: 'photo.jpg', type: 'image/jpeg' },
    ]);
    expect([headers['Content-Type'], adapter]).toEqual(['multipart/form-data', 'xhr']);
    expect(Math.min(timeout, http.defaults.timeout)).toBeGreaterThan(0);
    expect(unreleased.size).toBe(0);
    expect(Picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('at ten photos the picker cannot open, since a limit of 0 means no limit', async () => {
    Picker.launchImageLibraryAsync.mockResolvedValueOnce(heicPhotos(12));
    await stage.open('new-item');
    await addPhoto('Choose from your photos');
    await see('There was room for only 10 of those.');
    await uploaded(10);
    expect(Picker.launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(10);
    expect(screen.queryByText('Add photo')).toBeNull();
  });

  test('the form and the photo both survive Android ending the app behind the camera', async () => {
    Picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
    Picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    await stage.open('new-item');
    await type('What is it?', 'Cane chair');
    await addPhoto('Take a photo');
    await waitFor(() => expect(Picker.launchCameraAsync).toHaveBeenCalled());
    await kill();

    Picker.getPendingResultAsync.mockResolvedValueOnce(heicPhotos(1));
    await stage.open('new-item', null);
    await see('Cane chair');
    await uploaded(1);
  });

  test.each([
    ['camera', 'Take a photo'],
    ['photos', 'Choose from your photos'],
  ])('denied access to the %s is explained, with a link to Settings', async (what, source) => {
    Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    Picker.launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    await stage.open('new-item');
    await addPhoto(source);
    await see(`Pakka can't use your ${what}`);
    await tap('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(Picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('a private photo is a file only while it is shown full screen', async () => {
    jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation(() => {});
    const onClose = jest.fn();
    const uris = [`data:image/jpeg;base64,${btoa('a leak')}`, undefined];
    render(<PhotoViewer uris={uris} index={0} onClose={onClose} />);
    await tap('Close');
    expect(onClose).toHaveBeenCalledTimes(1);

    const [measured] = Image.getSizeWithHeaders.mock.lastCall;
    expect(measured).toMatch(/^file:/);
    expect(new File(measured).textSync()).toBe('a leak');
    screen.unmount();
    expect(new File(measured).exists).toBe(false);
  });
};
