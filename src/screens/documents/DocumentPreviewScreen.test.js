import {screen} from '@testing-library/react-native';
import {getDraftQueryKey} from '../../queries/drafts';
import {buildDocumentDraft} from '../../testing/buildDocumentDraft';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {DocumentPreviewScreen} from './DocumentPreviewScreen';

const EXTRA_LINE = 'Interests: chess';
const longSource = {additional: [EXTRA_LINE]};
const pdf = {renderPdf: async ({html}) => ({pageCount: html.includes('chess') ? 2 : 1})};

async function renderPreview(draft, {api, services = {pdf}} = {}) {
  const context = renderScreen(DocumentPreviewScreen, {
    params: {applicationId: draft.applicationId, draftId: draft.id, document: 'resume'},
    cache: [[getDraftQueryKey(draft.id), draft]],
    api,
    services,
  });
  await advanceTimers();
  return context;
}

const getHtml = () => screen.getByTestId('web-view').props.source.html;

async function removeExtraLine() {
  const shortenedDraft = buildDocumentDraft({additional: [{finalText: null}]});
  const context = await renderPreview(buildDocumentDraft(longSource), {
    api: {decideLine: async () => shortenedDraft},
  });
  await context.user.press(screen.getByRole('button', {name: 'Choose lines to remove'}));
  await advanceTimers();
  await context.user.press(screen.getByRole('button', {name: `Remove: ${EXTRA_LINE}`}));
  await advanceTimers();
  await advanceTimers();
  return context;
}

test('shows the page before approval, without export', async () => {
  await renderPreview(buildDocumentDraft({}, {isApproved: false}));

  expect(getHtml()).toContain('Built a weekly SQL dashboard');
  expect(screen.queryByRole('button', {name: 'Share PDF'})).toBeNull();
});

test('switches to the cover letter', async () => {
  const {user} = await renderPreview(buildDocumentDraft());

  await user.press(screen.getByRole('tab', {name: 'Cover letter'}));
  await advanceTimers();

  expect(getHtml()).toContain('Dear Northwind Recruiting Team:');
});

test('zooms to the actual size', async () => {
  const {user} = await renderPreview(buildDocumentDraft());

  await user.press(screen.getByRole('button', {name: 'Zoom in'}));

  expect(getHtml()).toContain('initial-scale=1');
});

test('confirms the fit after a line is removed', async () => {
  await removeExtraLine();

  expect(screen.getByText('Your resume now fits on one page.')).toBeOnTheScreen();
});

test('puts a removed line back with its earlier decision', async () => {
  const {user, api} = await removeExtraLine();

  await user.press(screen.getByRole('button', {name: `Put back: ${EXTRA_LINE}`}));
  await advanceTimers();

  expect(
    api.decideLine.mock.calls.map(([{decision, editedText}]) => [decision, editedText]),
  ).toEqual([
    ['edited', ''],
    ['approved', null],
  ]);
});

test('offers no removal when the draft is locked', async () => {
  await renderPreview(buildDocumentDraft(longSource, {isEditable: false}));

  expect(screen.getByText(/Runs to 2 pages.*can't be edited/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Choose lines to remove'})).toBeNull();
});

test('retries after the renderer fails', async () => {
  const renderPdf = jest.fn(pdf.renderPdf).mockRejectedValueOnce(new Error('Timeout'));
  const {user} = await renderPreview(buildDocumentDraft(), {services: {pdf: {renderPdf}}});

  await user.press(screen.getByRole('button', {name: 'Try again'}));
  await advanceTimers();

  expect(getHtml()).toContain('Alder Logistics');
});
