// expo-image-picker's own JavaScript runs here, over a stand-in for its native module.
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { useUploadPhoto } from '../../hooks/useMenuEditor';
import PhotoField from '../../screens/kitchen/menu/dishForm/PhotoField';
import { renderWithFakes } from './support/renderWithFakes';

jest.useFakeTimers();

const native = {};
const core = jest.requireMock('expo-modules-core');
const { requireNativeModule } = core;
core.requireNativeModule = (name) =>
  name === 'ExponentImagePicker' ? native : requireNativeModule(name);

const { photoPicker } = require('../../services/photoPicker');

const JPEG = '/9j/4AAQSkZJRg==';
const picked = (base64) => async () => ({ canceled: false, assets: [{ base64 }] });

function DishPhoto() {
  const form = useForm({ defaultValues: { type: 'salad', photoUrl: null } });
  return <PhotoField form={form} upload={useUploadPhoto()} />;
}

async function pickWith(source, launch, granted = true) {
  native.requestCameraPermissionsAsync = jest.fn(async () => ({ granted }));
  native.launchImageLibraryAsync = jest.fn(launch);
  native.launchCameraAsync = jest.fn(launch);
  const uploadPhoto = jest.fn(async () => ({ photoUrl: 'photo/new' }));
  const apis = { menuEditor: { uploadPhoto }, photos: { urlOf: (photoUrl) => photoUrl } };
  await renderWithFakes(<DishPhoto />, { apis, services: { photoPicker } });
  await userEvent.press(screen.getByRole('button', { name: source }));
  return uploadPhoto;
}

test.each([
  ['Choose photo', 'launchImageLibraryAsync', 0],
  ['Camera', 'launchCameraAsync', 1],
])('"%s" uploads a compressed picture', async (source, launcher, timesAsked) => {
  const uploadPhoto = await pickWith(source, picked(JPEG));
  expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  expect(native[launcher]).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    base64: true,
    quality: 0.7,
  });
  expect(native.requestCameraPermissionsAsync).toHaveBeenCalledTimes(timesAsked);
  expect(uploadPhoto).toHaveBeenCalledWith({ base64: JPEG });
});

test('backing out of the picker changes nothing', async () => {
  const backOut = async () => ({ canceled: true, assets: null });
  expect(await pickWith('Choose photo', backOut)).not.toHaveBeenCalled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['the file has no known type', ['Choose photo', picked(null)], /isn't a photo/],
  ['the file is too large', ['Choose photo', picked(JPEG.padEnd(12e6, 'A'))], /over 8 MB/],
  ['the camera is denied', ['Camera', picked(JPEG), false], /isn't allowed to use the camera/],
  ['the camera fails', ['Camera', () => Promise.reject(new Error('Busy'))], /Choose one instead/],
])('when %s nothing is sent, and the field says why', async (_, phone, reason) => {
  const uploadPhoto = await pickWith(...phone);
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(uploadPhoto).not.toHaveBeenCalled();
});
