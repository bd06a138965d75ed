import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { devicePhotos as photos } from '../../src/frontend/services/device/photos';
import { launchApp, press, relaunchApp, settle, typeInto } from './launch';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const ENCODED = Uint8Array.of(7, 8, 9);
const resize = jest.fn();

function inCache(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

function setPermission(status) {
  const answer = { status, granted: status === 'granted' };
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(answer);
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(answer);
}

/** Like the real ones, the picker and the encoder each leave a file in the cache. */
function offerPicture(width, height) {
  ImagePicker.launchImageLibraryAsync.mockImplementation(async () => ({
    assets: [{ uri: inCache('picked.heic', 'pixels and a place') }],
  }));
  const saveAsync = async () => ({ uri: inCache('encoded.jpg', ENCODED), base64: 'BwgJ' });
  const renderAsync = async () => ({ width, height, saveAsync, release: jest.fn() });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync, release: jest.fn() });
}

beforeEach(async () => {
  resize.mockClear();
  setPermission('granted');
  offerPicture(3024, 4032);
  await Promise.all((await photos.list()).map(photos.remove));
});

describe('the photo adapter', () => {
  test.each([
    [3024, 4032, [[{ height: 1440 }]]],
    [4032, 3024, [[{ width: 1440 }]]],
    [600, 800, []],
  ])('hands over a re-encoded %d by %d picture and leaves no copy behind', async (width, height, resizes) => {
    offerPicture(width, height);
    expect(await photos.pick()).toEqual({ bytes: ENCODED, uri: 'data:image/jpeg;base64,BwgJ' });
    expect(resize.mock.calls).toEqual(resizes);
    expect([Paths.cache.list(), await photos.list()]).toEqual([[], []]);
  });

  test('clears the picked copy when it is no picture', async () => {
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: () => Promise.reject(new Error('no picture')),
    });
    await expect(photos.pick()).rejects.toThrow('no picture');
    expect(Paths.cache.list()).toEqual([]);
  });

  test('heeds a denial on iOS, while Android opens its picker without asking', async () => {
    setPermission('denied');
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect([await photos.isDenied(), await photos.pick()]).toEqual(
      Platform.select({ ios: [true, 'denied'], android: [false, 'cancelled'] }),
    );
  });

  test('writes, lists, reads and removes by bare name alone', async () => {
    await photos.writeBytes('a.jpg', ENCODED);
    expect([await photos.list(), await photos.readBytes('a.jpg')]).toEqual([['a.jpg'], ENCODED]);
    await photos.remove('a.jpg');
    await photos.remove('a.jpg');
    expect([await photos.uriOf('a.jpg'), await photos.readBytes('a.jpg')]).toEqual([null, null]);
    await expect(photos.writeBytes('../a.jpg', ENCODED)).rejects.toThrow('not the name of a photo');
  });

  test('finds a photo after the documents folder has moved', async () => {
    await photos.writeBytes('a.jpg', ENCODED);
    const moved = new Directory('file:///mock/updated/');
    moved.create({ intermediates: true });
    await new Directory(Paths.document, 'photos').move(moved);
    expect(await photos.uriOf('a.jpg')).toBeNull();
    const documents = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
    expect([await photos.uriOf('a.jpg'), await photos.readBytes('a.jpg')]).toEqual([
      'file:///mock/updated/photos/a.jpg',
      ENCODED,
    ]);
    documents.mockRestore();
  });
});

test('entries with photos are added, compared and deleted', async () => {
  await launchApp('empty');
  await press('Body');
  for (const weight of ['82.4', '80.1']) {
    await press('Add entry');
    await typeInto('Weight', weight);
    for (const name of ['Add photo', 'Save']) await press(name);
  }
  await press('Compare');
  expect(screen.getAllByLabelText('Progress photo, 8 Jan')).toHaveLength(2);
  expect(screen.getAllByText('−2.3 kg')).toHaveLength(2);
  for (const name of ['Back', 'Today,', 'Delete', 'Delete entry']) await press(name);
  expect(await photos.list()).toHaveLength(1);
});

test('a workout is built, logged with the screen awake, and finished after a kill', async () => {
  await launchApp('empty');
  for (const name of ['Body', 'Exercises', 'New exercise']) await press(name);
  await typeInto('Name', 'Tyre flip');
  for (const name of ['Save', 'Workouts', 'New workout']) await press(name);
  await typeInto('Name', 'Garage');
  for (const name of [
    'Add exercises',
    'Push-up',
    'Tyre flip',
    'Add 2 exercises',
    'Save',
    'Start Garage',
    'Log set',
  ])
    await press(name);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  for (let second = 0; second < 3; second += 1) await settle(1000);
  expect(screen.getByText('00:57')).toBeOnTheScreen();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await press('Technique');
  expect(screen.getByText('Reaching for the floor with the chin.')).toBeOnTheScreen();

  screen.unmount();
  await relaunchApp();
  for (const name of ['Body', 'Resume workout', 'Log set 2 of 3', 'End workout', 'Finish workout'])
    await press(name);
  expect(screen.getAllByText('10 reps')).toHaveLength(2);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(2);
});
