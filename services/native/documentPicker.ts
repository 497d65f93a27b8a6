import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type {DocumentPicker} from '../DocumentPicker';

/** The library reports a closed dialog as a rejection. */
export function isDialogCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: mail and cloud apps disagree on an archive's MIME type.
      const [{uri}] = await pick({mode: 'import'});
      return uri;
    } catch (error) {
      if (isDialogCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
