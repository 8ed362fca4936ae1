import {act, screen} from '@testing-library/react-native';
import {ApiError} from '../../api/ApiError';
import {ROUTES} from '../../navigation/routes';
import {buildAccount} from '../../testing/buildAccount';
import {buildFactBase} from '../../testing/buildFactBase';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {UploadResumeScreen} from './UploadResumeScreen';

const FILE = {name: 'resume.pdf', size: 2048, formValue: {uri: 'file:///resume.pdf'}};
const IMPORT_RESULT = {factBase: buildFactBase(), addedCount: 2, differences: []};

async function renderUpload({file = FILE, isOnboarded = false, ...api} = {}) {
  const rendered = renderScreen(UploadResumeScreen, {
    services: {documentPicker: {pickResume: jest.fn(async () => file)}},
    api: {
      getAccount: async () => buildAccount({isOnboarded}),
      getFacts: async () => buildFactBase({jobs: []}),
      ...api,
    },
  });
  await advanceTimers();
  const pressButton = async name => {
    await rendered.user.press(screen.getByRole('button', {name}));
    await advanceTimers();
  };
  return {...rendered, pressButton};
}

const rejectWith = (code, status) => () => Promise.reject(new ApiError({code, status}));

test('opens Fact Review after an upload', async () => {
  const {pressButton, navigation} = await renderUpload({uploadResume: async () => IMPORT_RESULT});

  await pressButton('Choose a file');

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.FactReview);
});

test('shows the upload, then the parsing', async () => {
  const {pressButton, api} = await renderUpload({uploadResume: () => new Promise(() => {})});

  await pressButton('Choose a file');
  expect(screen.getByRole('progressbar', {name: 'Uploading…'})).toBeOnTheScreen();
  act(() => api.uploadResume.mock.calls[0][0].onProgress(1));

  expect(screen.getByRole('progressbar', {name: 'Reading your resume…'})).toBeOnTheScreen();
});

test('uploads nothing when the picker is cancelled', async () => {
  const {pressButton, api} = await renderUpload({file: null});

  await pressButton('Choose a file');

  expect(api.uploadResume).not.toHaveBeenCalled();
});

test('names the cause of an unreadable file', async () => {
  const {pressButton} = await renderUpload({uploadResume: rejectWith('password_protected', 422)});

  await pressButton('Choose a file');

  expect(screen.getByText("Couldn't read this file")).toBeOnTheScreen();
  expect(screen.getByText(/locked with a password/)).toBeOnTheScreen();
});

test('refuses an oversized file without uploading it', async () => {
  const {pressButton, api} = await renderUpload({file: {...FILE, size: 6 * 1024 * 1024}});

  await pressButton('Choose a file');

  expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(api.uploadResume).not.toHaveBeenCalled();
});

test('retries the same file after a network failure', async () => {
  const {pressButton, api, services} = await renderUpload({uploadResume: rejectWith('timeout')});

  await pressButton('Choose a file');
  await pressButton('Retry');

  expect(api.uploadResume).toHaveBeenCalledTimes(2);
  expect(services.documentPicker.pickResume).toHaveBeenCalledTimes(1);
});

test('says when a second upload adds nothing', async () => {
  const uploadResume = async () => ({...IMPORT_RESULT, addedCount: 0});
  const {pressButton} = await renderUpload({isOnboarded: true, uploadResume});

  await pressButton('Choose a file');

  expect(screen.getByText(/Nothing new in that resume/)).toBeOnTheScreen();
});

test('keeps pasted text that has no jobs', async () => {
  const {pressButton, user} = await renderUpload({pasteResume: rejectWith('no_jobs_found', 422)});

  await pressButton('Paste the text instead');
  await user.paste(screen.getByLabelText('Resume text'), 'Dear team');
  await pressButton('Read my resume');

  expect(screen.getByText(/any jobs in this text/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Resume text')).toHaveDisplayValue('Dear team');
});
