export interface DocumentPicker {
  /** Returns a URI for `FileStore.importFile`, or null on cancel. */
  pickDocument(): Promise<string | null>;
}
