import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type {PhotoPicker} from '../PhotoPicker';

const MAX_EDGE_PX = 1024;

/** Resizing re-encodes the image, which also drops its EXIF position. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PX,
  maxHeight: MAX_EDGE_PX,
  quality: 0.8,
};

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const {assets, errorCode, errorMessage} =
      await launchPicker(PICKER_OPTIONS);
    if (errorCode) {
      throw new Error(
        `Photo source ${source} failed: ${errorMessage ?? errorCode}`,
      );
    }
    return assets?.[0]?.uri ?? null;
  },
};
