/** Holds the settings as one JSON text. */
export interface SettingsStore {
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
}
