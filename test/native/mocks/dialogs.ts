import type {
  DateTimePickerAndroid,
  IOSNativeProps,
} from '@react-native-community/datetimepicker';
import type * as DocumentPicker from '@react-native-documents/picker';
import type * as ImagePicker from 'react-native-image-picker';
import type Share from 'react-native-share';
import {mockFunction} from './mockFunction';

export const CANCELLATION_ERROR = Object.assign(new Error('Cancelled'), {
  code: 'OPERATION_CANCELED',
});

export const documentDialogs = {
  pick: mockFunction<typeof DocumentPicker.pick<{mode: 'import'}>>(),
  saveDocuments: mockFunction<typeof DocumentPicker.saveDocuments>(async () => [
    {uri: 'content://documents/1', name: 'copy', error: null},
  ]),
};

export const imagePicker = {
  launchCamera: mockFunction<typeof ImagePicker.launchCamera>(),
  launchImageLibrary: mockFunction<typeof ImagePicker.launchImageLibrary>(),
};

export const shareSheet = {
  open: mockFunction<typeof Share.open>(async () => ({
    success: true,
    message: 'OK',
  })),
};

export const androidPickerDialog = {
  open: mockFunction<typeof DateTimePickerAndroid.open>(),
  dismiss: mockFunction<typeof DateTimePickerAndroid.dismiss>(async () => true),
};

export const IosPickerView = mockFunction<(props: IOSNativeProps) => null>(
  () => null,
);
