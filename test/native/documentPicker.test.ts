import './mockNativeLibraries';
import {documentPicker} from '../../services/native/documentPicker';
import {CANCELLATION_ERROR, documentDialogs} from './mocks/dialogs';

test('returns the URI of the chosen file', async () => {
  documentDialogs.pick.mockResolvedValue([
    {
      uri: 'content://documents/1',
      name: 'backup.zip',
      type: 'application/zip',
      nativeType: 'application/zip',
      size: 100,
      error: null,
      isVirtual: false,
      convertibleToMimeTypes: null,
      hasRequestedType: true,
    },
  ]);

  expect(await documentPicker.pickDocument()).toBe('content://documents/1');
});

test('returns null on cancel', async () => {
  documentDialogs.pick.mockRejectedValue(CANCELLATION_ERROR);

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('rejects on any other error', async () => {
  const error = Object.assign(new Error('No activity'), {
    code: 'NULL_PRESENTER',
  });
  documentDialogs.pick.mockRejectedValue(error);

  await expect(documentPicker.pickDocument()).rejects.toBe(error);
});
