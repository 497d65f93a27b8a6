import './mockNativeLibraries';
import {photoPicker} from '../../services/native/photoPicker';
import {imagePicker} from './mocks/dialogs';

test.each([
  ['camera', imagePicker.launchCamera],
  ['library', imagePicker.launchImageLibrary],
] as const)(
  'returns a downscaled photo from the %s',
  async (source, launchPicker) => {
    launchPicker.mockResolvedValue({assets: [{uri: 'file:///cache/1.jpg'}]});

    expect(await photoPicker.pickPhoto(source)).toBe('file:///cache/1.jpg');
    expect(launchPicker).toHaveBeenCalledWith(
      expect.objectContaining({
        mediaType: 'photo',
        maxWidth: 1024,
        maxHeight: 1024,
      }),
    );
  },
);

test('returns null on cancel', async () => {
  imagePicker.launchCamera.mockResolvedValue({didCancel: true});

  expect(await photoPicker.pickPhoto('camera')).toBeNull();
});

test('rejects if the result carries an error code', async () => {
  imagePicker.launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(photoPicker.pickPhoto('camera')).rejects.toThrow(
    'camera_unavailable',
  );
});
