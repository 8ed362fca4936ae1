const HEADINGS = {
  summary: 'Summary',
  skills: 'Relevant skills',
  education: 'Education',
  experience: 'Experience',
  leadership: 'Leadership',
  additional: 'Additional',
};
const SECTION_ORDERS = {
  ivy_mba: ['education', 'experience', 'leadership', 'additional'],
  minimal: ['experience', 'education', 'leadership', 'additional'],
  pivot: Object.keys(HEADINGS),
};

const DEFAULT_SOURCE = {
  header: {fullName: 'Maya Castillo', contactItems: ['Chicago, IL', 'maya@example.com']},
  experience: [
    {
      organization: 'Alder Logistics',
      location: 'Chicago, IL',
      roles: [
        {
          title: 'Operations Manager',
          dates: '2022 – 2025',
          lines: ['Cut delivery time 18% across 14 depots', 'Built a weekly SQL dashboard'],
        },
      ],
    },
  ],
  paragraphs: [['I am applying for the internship.', 'I ran 14 depots.'], ['Thank you.']],
};

function addLines(lines, section, sources) {
  return sources.map(source => {
    const fields = typeof source === 'string' ? {finalText: source} : source;
    const id = `${section}-${lines.length}`;
    lines.push({id, section, decision: 'approved', editedText: null, needsCheck: false, ...fields});
    return id;
  });
}

function buildSection(kind, items, lines) {
  const buildRole = ({lines: roleLines, ...role}) => ({
    ...role,
    lineIds: addLines(lines, kind, roleLines),
  });
  const entries = items.filter(item => item.roles);
  return {
    kind,
    heading: HEADINGS[kind],
    entries: entries.map(entry => ({...entry, roles: entry.roles.map(buildRole)})),
    lineIds: entries.length > 0 ? [] : addLines(lines, kind, items),
  };
}

/**
 * Returns an approved draft as the API sends it. `source` maps section kinds to entries or lines,
 * and may have `header` and `paragraphs`. A line is its final text, or an object of line fields.
 */
export function buildDocumentDraft(source = {}, draftFields = {}) {
  const {header, paragraphs, ...itemsByKind} = {...DEFAULT_SOURCE, ...source};
  const resumeLines = [];
  const coverLetterLines = [];
  const sections = Object.entries(itemsByKind).map(([kind, items]) =>
    buildSection(kind, items, resumeLines),
  );
  const resumes = Object.entries(SECTION_ORDERS).map(([layout, kinds]) => [
    layout,
    {sections: kinds.flatMap(kind => sections.filter(section => section.kind === kind))},
  ]);

  return {
    id: 'draft-1',
    applicationId: 'application-1',
    company: 'Northwind',
    title: 'Product Manager Intern',
    status: 'ready',
    layout: 'ivy_mba',
    isApproved: true,
    isEditable: true,
    resumeLines,
    coverLetterLines,
    documents: {
      header,
      resumes: Object.fromEntries(resumes),
      letter: {
        date: 'January 12, 2027',
        company: 'Northwind',
        salutation: 'Dear Northwind Recruiting Team:',
        paragraphs: paragraphs.map(sentences => addLines(coverLetterLines, 'letter', sentences)),
        closing: 'Sincerely,',
        signature: header.fullName,
      },
      removalCandidateIds: resumeLines.map(line => line.id).reverse(),
      fileNameStem: 'Castillo_Maya_Northwind',
    },
    ...draftFields,
  };
}
