import type {SettingsStore} from '../../services/SettingsStore';

export class FakeSettingsStore implements SettingsStore {
  json: string | null = null;

  async read() {
    return this.json;
  }

  async write(json: string) {
    this.json = json;
  }
}
