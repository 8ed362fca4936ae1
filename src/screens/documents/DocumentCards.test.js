import {screen} from '@testing-library/react-native';
import {getDraftQueryKey} from '../../queries/drafts';
import {buildDocumentDraft} from '../../testing/buildDocumentDraft';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {DocumentCards} from './DocumentCards';

const Cards = () => <DocumentCards application={{id: 'application-1', readyDraftId: 'draft-1'}} />;

async function renderCards({draft = buildDocumentDraft(), ...options} = {}) {
  const context = renderScreen(Cards, {cache: [[getDraftQueryKey(draft.id), draft]], ...options});
  await advanceTimers();
  return context;
}

async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(screen.getByRole('button', {name}));
    await advanceTimers();
    await advanceTimers();
  }
}

test('opens the preview from a card that shows the page count', async () => {
  const {user, navigation} = await renderCards();

  await pressButtons(user, 'Preview cover letter, 1 page');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'DocumentPreview',
    params: {applicationId: 'application-1', draftId: 'draft-1', document: 'letter'},
  });
});

test('shares the PDF of a cached draft while offline', async () => {
  const {user, services} = await renderCards({isOnline: false});

  await pressButtons(user, 'Export resume', /Share PDF/);

  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    name: 'Castillo_Maya_Northwind_Resume.pdf',
  });
});

test('disables the Word export while offline', async () => {
  const {user} = await renderCards({isOnline: false});

  await pressButtons(user, 'Export resume');

  expect(screen.getByRole('button', {name: /Needs a connection/})).toBeDisabled();
});

test("shares the server's Word file", async () => {
  const wordFile = {fileName: 'Resume.docx', mimeType: 'word', base64: 'UEs='};
  const {user, services} = await renderCards({api: {exportWordDocument: async () => wordFile}});

  await pressButtons(user, 'Export resume', /Share Word file/);

  expect(services.sharing.shareBase64).toHaveBeenCalledWith(wordFile);
});

test('copies the letter as text', async () => {
  const {user, services} = await renderCards();

  await pressButtons(user, 'Export cover letter', /Copy as text/);

  expect(services.clipboard.setText).toHaveBeenCalledWith(expect.stringMatching(/^Dear Northwind/));
  expect(screen.getByText('Cover letter copied')).toBeOnTheScreen();
});

test('disables export until the draft is approved', async () => {
  const {user} = await renderCards({draft: buildDocumentDraft({}, {isApproved: false})});

  await pressButtons(user, 'Export resume');

  expect(screen.getByRole('button', {name: /Share PDF/})).toBeDisabled();
});

test('reports a failed export', async () => {
  const {user, services} = await renderCards();
  services.sharing.shareFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButtons(user, 'Export resume', /Share PDF/);

  expect(screen.getByText(/We couldn't export the file/)).toBeOnTheScreen();
});

test('says so when the draft is not cached and the phone is offline', async () => {
  await renderCards({cache: [], isOnline: false});

  expect(screen.getByText(/aren't saved on this phone yet/)).toBeOnTheScreen();
});
