import './mockNativeLibraries';
import {createSettingsStore} from '../../services/native/settingsStore';
import {asyncStorage} from './mocks/device';

test('reads null on a fresh install', async () => {
  expect(await createSettingsStore().read()).toBeNull();
});

test('reads what an earlier instance wrote', async () => {
  await createSettingsStore().write('{"theme":"dark"}');

  expect(await createSettingsStore().read()).toBe('{"theme":"dark"}');
});

test('rejects if the write fails', async () => {
  asyncStorage.setItem.mockRejectedValue(new Error('disk is full'));

  await expect(createSettingsStore().write('{}')).rejects.toThrow(
    'disk is full',
  );
});
