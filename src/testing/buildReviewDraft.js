import {buildDocumentDraft} from './buildDocumentDraft';

export const ORIGINAL_TEXT = 'Cut delivery time 18% by redesigning routes';

export function buildChangedLine(overrides = {}) {
  const newText = overrides.newText ?? 'Redesigned routes, cutting delivery time 18%';
  return {
    changeType: 'reworded',
    originalText: ORIGINAL_TEXT,
    newText,
    finalText: newText,
    reason: 'The posting asks for process design.',
    factIds: ['fact-1'],
    decision: 'pending',
    findings: [],
    ...overrides,
  };
}

export function buildFlaggedLine(overrides = {}) {
  return buildChangedLine({
    newText: 'Cut delivery time 20%',
    needsCheck: true,
    findings: [{start: 18, end: 21, message: "“20%” isn't in your facts. Your fact says 18%."}],
    ...overrides,
  });
}

/** Return an unapproved draft whose one job has `lines`. */
export function buildReviewDraft(lines = [buildChangedLine()], draftFields = {}) {
  const role = {id: 'job-1', title: 'Operations Manager', dates: '2022 – 2025', lines};
  const buildAddedLine = newText =>
    buildChangedLine({changeType: 'added', originalText: null, newText, factIds: []});
  const draft = buildDocumentDraft(
    {
      summary: [buildAddedLine('Operations manager')],
      experience: [{organization: 'Alder Logistics', location: 'Chicago, IL', roles: [role]}],
      paragraphs: [[buildAddedLine('I am applying for the internship.')]],
    },
    {
      postingId: 'posting-1',
      readyDraftId: 'draft-1',
      version: 1,
      step: 'checking',
      createdAt: new Date().toISOString(),
      isApproved: false,
      canRevise: true,
      facts: [{id: 'fact-1', text: ORIGINAL_TEXT, origin: 'Alder Logistics'}],
      ...draftFields,
    },
  );
  Object.values(draft.documents.resumes).forEach(resume =>
    Object.assign(resume, {coveredKeywords: ['SQL'], missingKeywords: ['Pricing']}),
  );
  return draft;
}
