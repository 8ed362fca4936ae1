/** Views of a draft's lines for the review screen. */

const STATUS_STYLES = {
  check: {tone: 'warning', icon: 'alert'},
  reworded: {tone: 'accent', icon: 'swap-horizontal'},
  added: {tone: 'accent', icon: 'plus'},
  removed: {tone: 'accent', icon: 'minus'},
  approved: {tone: 'success', icon: 'check'},
  approvedRemoval: {tone: 'success', icon: 'check'},
  keptOriginal: {tone: 'neutral', icon: 'undo'},
  leftOut: {tone: 'neutral', icon: 'close'},
  edited: {tone: 'tertiary', icon: 'pencil-outline'},
};

function getStatusName(line) {
  if (line.needsCheck) {
    return 'check';
  }
  switch (line.decision) {
    case 'pending':
      return line.changeType;
    case 'approved':
      return line.finalText ? 'approved' : 'approvedRemoval';
    case 'rejected':
      return line.finalText ? 'keptOriginal' : 'leftOut';
    default:
      return line.finalText ? 'edited' : 'leftOut';
  }
}

/** Return `{name, tone, icon}`, or null for a line that nobody changed. */
export function getLineStatus(line) {
  const name = getStatusName(line);
  return name === 'unchanged' ? null : {name, ...STATUS_STYLES[name]};
}

/** The text to show: what prints, or what is left out. */
export const getDisplayText = line => line.finalText ?? (line.originalText || line.newText);

export const isAwaitingDecision = line =>
  line.needsCheck || (line.decision === 'pending' && line.changeType !== 'unchanged');

export const indexLinesById = lines => Object.fromEntries(lines.map(line => [line.id, line]));

/** Return the lines of each document in reading order, under the draft's layout. */
export function listLinesByDocument(draft) {
  const linesById = indexLinesById([...draft.resumeLines, ...draft.coverLetterLines]);
  const resumeIds = draft.documents.resumes[draft.layout].sections.flatMap(section => [
    ...section.entries.flatMap(entry => entry.roles.flatMap(role => role.lineIds)),
    ...section.lineIds,
  ]);
  return {
    resume: resumeIds.map(id => linesById[id]),
    letter: draft.documents.letter.paragraphs.flat().map(id => linesById[id]),
  };
}

/**
 * Return the line to review after `line`: the next undecided change of the resume, or else a line
 * that needs a check. Letter sentences without findings need no decision of their own.
 */
export function findNextLine(draft, line) {
  const {resume, letter} = listLinesByDocument(draft);
  const lines = [...resume, ...letter];
  const index = lines.findIndex(({id}) => id === line?.id);
  const isInLetter = line?.section === 'letter';
  const laterLines = lines.slice(index + 1);
  const earlierLines = lines.slice(0, Math.max(index, 0));
  const isDue = other =>
    other.needsCheck || (isAwaitingDecision(other) && (other.section === 'letter') === isInLetter);
  return laterLines.find(isDue) ?? earlierLines.find(other => other.needsCheck);
}
