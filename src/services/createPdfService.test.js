import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {generatePDF} from 'react-native-html-to-pdf';

import {createPdfService, RENDER_TIMEOUT_MS} from './createPdfService';

jest.mock('react-native-blob-util', () => ({fs: {unlink: jest.fn()}}));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const request = {html: '<head></head>', fileName: 'Resume.pdf', marginPoints: 54};

beforeEach(() => {
  jest.useFakeTimers();
  generatePDF.mockReset();
  generatePDF.mockResolvedValue({filePath: '/cache/a.pdf', base64: 'UERG', numberOfPages: '2'});
});

afterEach(() => jest.restoreAllMocks());

test('returns the file and a numeric page count', async () => {
  expect(await createPdfService().renderPdf(request)).toEqual({
    file: {fileName: 'Resume.pdf', mimeType: 'application/pdf', base64: 'UERG'},
    pageCount: 2,
  });
});

test('deletes the temporary file', async () => {
  await createPdfService().renderPdf(request);

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/a.pdf');
});

test.each([
  ['ios', '<head></head>', 54],
  ['android', '<head><style>@page{margin:54pt}</style></head>', undefined],
])('applies the margin once on %s', async (platform, expectedHtml, expectedPadding) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createPdfService().renderPdf(request);

  const [{html, padding}] = generatePDF.mock.lastCall;
  expect([html, padding]).toEqual([expectedHtml, expectedPadding]);
});

test('prints on white US Letter', async () => {
  await createPdfService().renderPdf(request);

  expect(generatePDF.mock.lastCall[0]).toMatchObject({width: 612, height: 792, bgColor: '#FFFFFF'});
});

test('starts a second call only after the first has timed out', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const pdf = createPdfService();
  const results = Promise.allSettled([pdf.renderPdf(request), pdf.renderPdf(request)]);

  await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS - 1);
  expect(generatePDF).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);

  expect((await results).map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
