import {pick} from '@react-native-documents/picker';

import {documentPicker} from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {pdf: 'pdf', docx: 'docx'},
  pick: jest.fn(),
}));

test("returns the file in the shape of the phone's FormData", async () => {
  const formValue = {uri: 'content://1', name: 'cv.pdf', type: 'application/pdf'};
  pick.mockResolvedValue([{...formValue, size: 10, hasRequestedType: true}]);

  expect(await documentPicker.pickResume()).toEqual({name: 'cv.pdf', size: 10, formValue});
});

test('supplies a name and a type when the provider gives none', async () => {
  pick.mockResolvedValue([{uri: 'content://1', name: null, type: null, size: null}]);

  const {formValue} = await documentPicker.pickResume();

  expect(formValue).toMatchObject({name: 'resume', type: 'application/octet-stream'});
});

test('returns null on cancellation', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickResume()).toBeNull();
});

test('rethrows other errors', async () => {
  pick.mockRejectedValue(new Error('No provider'));

  await expect(documentPicker.pickResume()).rejects.toThrow('No provider');
});
