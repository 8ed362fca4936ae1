import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import {sharing} from './sharing';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {CacheDir: '/cache'},
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const file = {fileName: 'Nguyễn_Resume.pdf', mimeType: 'application/pdf', base64: 'UERG'};

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: 1000});
});

test('writes the file under its own name in the cache', async () => {
  await sharing.shareFile(file);

  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/cache/exports/1000/Nguyễn_Resume.pdf',
    'UERG',
    'base64',
  );
});

test('shares an encoded file URL and treats a dismissal as success', async () => {
  await sharing.shareBase64(file);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/1000/Nguy%E1%BB%85n_Resume.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test.each([
  [true, [['/cache/exports']]],
  [false, []],
])('clears the export directory only if it exists (%p)', async (exists, expectedCalls) => {
  BlobUtil.fs.exists.mockResolvedValue(exists);

  await sharing.clearExportedFiles();

  expect(BlobUtil.fs.unlink.mock.calls).toEqual(expectedCalls);
});
