import {buildDocumentDraft} from '../testing/buildDocumentDraft';
import {formatLetterText, getDocumentContent, getRemovalCandidates} from './content';

const listKinds = draft => getDocumentContent(draft, 'resume').sections.map(({kind}) => kind);

test("uses the sections of the draft's layout", () => {
  const draft = buildDocumentDraft({summary: ['Operations leader']}, {layout: 'pivot'});

  expect(listKinds(draft)).toEqual(['summary', 'experience']);
});

test('omits a section whose lines are all left out', () => {
  expect(listKinds(buildDocumentDraft({additional: [{finalText: null}]}))).toEqual(['experience']);
});

test.each([
  ['resume', 'Castillo_Maya_Northwind_Resume'],
  ['letter', 'Castillo_Maya_Northwind_Cover_Letter'],
])('names the %s file', (kind, expected) => {
  expect(getDocumentContent(buildDocumentDraft(), kind).baseName).toBe(expected);
});

test('formats the letter as text without its empty paragraphs', () => {
  const draft = buildDocumentDraft({
    paragraphs: [['One.', 'Two.'], [{finalText: null}], ['Three.']],
  });

  expect(formatLetterText(draft)).toBe(
    'Dear Northwind Recruiting Team:\n\nOne. Two.\n\nThree.\n\nSincerely,\nMaya Castillo',
  );
});

test("lists removal candidates in the server's order", () => {
  const candidates = getRemovalCandidates(buildDocumentDraft());

  expect(candidates.map(line => line.finalText)).toEqual([
    'Built a weekly SQL dashboard',
    'Cut delivery time 18% across 14 depots',
  ]);
});
