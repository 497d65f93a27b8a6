import type Sound from 'react-native-sound';
import {mockFunction} from './mockFunction';

export const soundPlayer = {
  /** Returns the native error, or null if the file loads. */
  load: mockFunction<(path: string) => object | null>(() => null),
  play: mockFunction<
    (path: string, onEnd?: (success: boolean) => void) => void
  >(),
  release: mockFunction<(path: string) => void>(),
};

export class MockSound {
  static MAIN_BUNDLE = '/Tallygate.app';
  static setCategory = mockFunction<typeof Sound.setCategory>();

  private readonly path: string;

  constructor(
    ...[fileName, directory, onLoad]: ConstructorParameters<typeof Sound>
  ) {
    this.path = `${String(directory)}/${String(fileName)}`;
    void Promise.resolve().then(() =>
      onLoad?.(soundPlayer.load(this.path), {}),
    );
  }

  play(...[onEnd]: Parameters<Sound['play']>) {
    soundPlayer.play(this.path, onEnd);
  }

  release() {
    soundPlayer.release(this.path);
  }
}
