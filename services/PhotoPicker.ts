export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Returns the temporary URI of a downscaled image, or null on cancel. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
}
