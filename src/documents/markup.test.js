import {buildDocumentDraft} from '../testing/buildDocumentDraft';
import {getDocumentContent} from './content';
import {renderMarkup} from './markup';

function listRows(entry, layout) {
  const draft = buildDocumentDraft({experience: [entry]}, {layout});
  const rows = renderMarkup(getDocumentContent(draft, 'resume')).match(/"row">.*?<\/div>/g);
  return rows.map(row => row.match(/[^<>]+(?=<\/span>)/g));
}

const manager = {title: 'Manager', dates: '2024', lines: []};
const entry = {organization: 'Alder', location: 'Chicago', roles: [manager]};

test('prints two titles under one employer heading', () => {
  const roles = [manager, {title: 'Analyst', dates: '2022', lines: []}];

  expect(listRows({...entry, roles}, 'minimal')).toEqual([
    ['Alder', 'Chicago'],
    ['Manager', '2024'],
    ['Analyst', '2022'],
  ]);
});

test('prints an entry without an organization on one row', () => {
  expect(listRows({...entry, organization: ''}, 'ivy_mba')).toEqual([
    ['Manager', 'Chicago | 2024'],
  ]);
});

test.each(['resume', 'letter'])('escapes every field of the %s', kind => {
  const text = '<img>: <img>';
  const draft = buildDocumentDraft({
    header: {fullName: text, contactItems: [text]},
    experience: [
      {organization: text, location: text, roles: [{title: text, dates: text, lines: [text]}]},
    ],
    additional: [text],
    paragraphs: [[text]],
  });

  expect(renderMarkup(getDocumentContent(draft, kind))).not.toContain('<img');
});
