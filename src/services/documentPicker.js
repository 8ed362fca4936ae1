import {errorCodes, pick, types} from '@react-native-documents/picker';

export const documentPicker = {
  /** An Android provider can ignore the type filter; the server checks the file's content. */
  async pickResume() {
    try {
      const [file] = await pick({type: [types.pdf, types.docx]});
      // Android's multipart upload fails on a part without a name or a type.
      const name = file.name ?? 'resume';
      const type = file.type ?? 'application/octet-stream';
      return {name, size: file.size, formValue: {uri: file.uri, name, type}};
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
