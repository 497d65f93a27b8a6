import type {DocumentPicker} from '../../services/DocumentPicker';
import type {PhotoPicker} from '../../services/PhotoPicker';
import {toDataUri} from './FakeFileStore';

export class FakePicker implements PhotoPicker, DocumentPicker {
  /** Content of the file that the user picks next; null cancels the picker. */
  fileBytes: Uint8Array | null = Uint8Array.of(1, 2, 3);

  async pickDocument() {
    return this.fileBytes && toDataUri(this.fileBytes);
  }

  pickPhoto() {
    return this.pickDocument();
  }
}
