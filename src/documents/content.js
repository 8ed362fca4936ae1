export const DOCUMENT_KINDS = ['resume', 'letter'];

const FILE_NAME_SUFFIXES = {resume: 'Resume', letter: 'Cover_Letter'};

function createTextLookup(lines) {
  const textById = new Map(lines.map(line => [line.id, line.finalText]));
  return lineIds => lineIds.map(id => textById.get(id)).filter(Boolean);
}

function getResumeSections(draft) {
  const getTexts = createTextLookup(draft.resumeLines);
  const resolveRole = ({title, dates, lineIds}) => ({title, dates, lines: getTexts(lineIds)});
  return draft.documents.resumes[draft.layout].sections
    .map(({kind, heading, entries, lineIds}) => ({
      kind,
      heading,
      entries: entries.map(entry => ({...entry, roles: entry.roles.map(resolveRole)})),
      lines: getTexts(lineIds),
    }))
    .filter(section => section.entries.length > 0 || section.lines.length > 0);
}

function getLetter(draft) {
  const getTexts = createTextLookup(draft.coverLetterLines);
  const {paragraphs, ...letter} = draft.documents.letter;
  return {...letter, paragraphs: paragraphs.map(ids => getTexts(ids).join(' ')).filter(Boolean)};
}

/**
 * Returns everything that prints in one document of a ready draft: the server's structure for
 * `draft.layout`, with each line id replaced by its final text. `kind` is 'resume' or 'letter'.
 */
export function getDocumentContent(draft, kind) {
  const {header, fileNameStem} = draft.documents;
  return {
    kind,
    layout: draft.layout,
    header,
    baseName: `${fileNameStem}_${FILE_NAME_SUFFIXES[kind]}`,
    ...(kind === 'resume' ? {sections: getResumeSections(draft)} : {letter: getLetter(draft)}),
  };
}

/** Returns the lines that print in the resume's layout and may be removed, least relevant first. */
export function getRemovalCandidates({documents, layout, resumeLines}) {
  const layoutKinds = documents.resumes[layout].sections.map(section => section.kind);
  const lineById = new Map(resumeLines.map(line => [line.id, line]));
  return documents.removalCandidateIds
    .map(id => lineById.get(id))
    .filter(line => line.finalText && layoutKinds.includes(line.section));
}

/** Returns the letter for pasting into a form: from the salutation to the signature. */
export function formatLetterText(draft) {
  const {salutation, paragraphs, closing, signature} = getLetter(draft);
  return [salutation, ...paragraphs, `${closing}\n${signature}`].join('\n\n');
}
