import {createOnboardedUser, openApp, test} from './support';
import {closeSheet, failRequests, holdRequests, pressButton} from './support/actions';
import {createDraft, LONG_NAMES} from './support/data';

const SHEET_BUTTONS = {
  'stage-sheet': 'Change stage',
  'export-sheet': 'Export cover letter',
  'school-sheet': /^School you share/,
  'note-sheet': 'Edit note',
  'contact-sheet': 'Add contact',
  'deadline-sheet': /^Deadline/,
  'notes-sheet': /^Notes/,
  'delete-sheet': 'Delete application',
};

test('a sent application and its sheets', async ({page, context, capture}) => {
  await openApp(page, await createOnboardedUser({applicationCount: 1}));
  await pressButton(page, /^Northwind/);
  await capture('applied', '1 page');
  await capture('warm-path', 'Alumni at company');
  await capture('details', 'Delete application');
  for (const [name, buttonName] of Object.entries(SHEET_BUTTONS)) {
    await pressButton(page, buttonName);
    await capture(name);
    await closeSheet(page);
  }
  await context.setOffline(true);
  await page.getByRole('switch', {name: 'Lena Sato replied'}).click();
  await capture('offline', 'Lena Sato');
});

test('an unsent application with long names', async ({page, capture}) => {
  const user = await createOnboardedUser();
  await createDraft(user, {names: LONG_NAMES});
  await openApp(page, user);
  await pressButton(page, /^Details for/);
  await capture('drafted', 'Review draft');
  await capture('no-contacts', 'Log who you write to');
  await pressButton(page, 'Mark applied');
  await capture('applied-date-sheet');
});

test('loading and error', async ({page, capture}) => {
  await failRequests(page, '/{applications,drafts}/*');
  const releaseRequests = await holdRequests(page, '/{applications,drafts}/*');
  await openApp(page, await createOnboardedUser({applicationCount: 1}));
  await pressButton(page, /^Northwind/);
  await capture('loading');
  releaseRequests();
  await capture('error', "We couldn't load this");
});
