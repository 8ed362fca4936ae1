import {expect} from '@playwright/test';
import sampleSource from '../../dev/documents/sampleSource.json';
import {buildJobSource, parseResume, test} from './pdfSupport';

const SECTION_ORDERS = {
  ivy_mba: ['education', 'experience', 'leadership', 'additional'],
  minimal: ['experience', 'education', 'leadership', 'additional'],
  pivot: ['summary', 'skills', 'education', 'experience', 'leadership', 'additional'],
};

function listEntryTexts({organization, location, roles}, layout) {
  const [{title, dates, lines}, ...earlierRoles] = roles;
  const isTitleFirst = layout === 'minimal' && earlierRoles.length === 0;
  return [
    ...(isTitleFirst
      ? [title, dates, organization, location]
      : [organization, location, title, dates]),
    ...lines,
    ...earlierRoles.flatMap(role => [role.title, role.dates, ...role.lines]),
  ];
}

function listExpectedTexts(layout) {
  const {fullName, contactItems} = sampleSource.header;
  const sectionTexts = SECTION_ORDERS[layout].flatMap(kind => [
    kind === 'skills' ? 'Relevant skills' : kind,
    ...sampleSource[kind].flatMap(item => (item.roles ? listEntryTexts(item, layout) : item)),
  ]);
  return [fullName, ...contactItems, ...sectionTexts];
}

/** Ignores letter case, separators and a line break after a hyphen. */
function splitWords(text) {
  return text
    .toLowerCase()
    .replace(/- /g, '-')
    .match(/[^\s•|]+/g);
}

for (const layout of Object.keys(SECTION_ORDERS)) {
  test.describe(layout, () => {
    test('the text is complete and in reading order', async ({printSource}) => {
      const {pageTexts} = await printSource(sampleSource, {layout});

      expect(pageTexts.map(splitWords)).toEqual([splitWords(listExpectedTexts(layout).join(' '))]);
    });

    test('the text has no ligatures', async ({printSource}) => {
      const {text} = await printSource(buildJobSource(['financial workflow efficiency']), {layout});

      expect(text).toContain('financial workflow efficiency');
    });

    test('Polish, Vietnamese and Chinese names extract', async ({printSource}) => {
      const entryFields = {organization: '华星物流集团', location: 'Łódź'};

      const {text} = await printSource(buildJobSource(['Hired by Nguyễn'], entryFields), {layout});

      expect(text.match(/华星物流集团|Łódź|Nguyễn/g)).toEqual(['华星物流集团', 'Łódź', 'Nguyễn']);
    });

    test('the resume parser reads every job back', async ({printSource}, testInfo) => {
      const {file} = await printSource(sampleSource, {layout});

      const {jobs} = parseResume(file, testInfo);

      expect(jobs.map(job => [job.employer.toLowerCase(), job.title, job.bullets])).toEqual(
        sampleSource.experience.flatMap(({organization, roles}) =>
          roles.map(role => [organization.toLowerCase(), role.title, role.lines]),
        ),
      );
    });
  });
}

test('Latin names use only the embedded font', async ({printSource}) => {
  const {file} = await printSource(buildJobSource(['Met Nguyễn in Łódź and İzmir — €5M']));

  const fontFamilies = file.bytes.toString('latin1').match(/(?<=\/FontName \/\w+\+)\w+/g);
  expect(new Set(fontFamilies)).toEqual(new Set(['Tinos']));
});

test('markup in a fact stays text', async ({printSource}) => {
  const fact = `Fixed <script>alert("R&D's")</script> &amp; </head> $& bugs`;

  const {text} = await printSource(buildJobSource([fact]));

  expect(text).toContain(fact);
});

test('the letter has the header, then its parts in order', async ({printSource}) => {
  const {text} = await printSource({}, {kind: 'letter'});

  expect(text).toBe(
    'MAYA CASTILLO Chicago, IL | maya@example.com January 12, 2027 Northwind ' +
      'Dear Northwind Recruiting Team: I am applying for the internship. I ran 14 depots. ' +
      'Thank you. Sincerely, Maya Castillo',
  );
});
