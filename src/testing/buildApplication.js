/** A tracker row in stage "approved". */
export function buildSummary(overrides) {
  return {
    id: 'application-1',
    postingId: 'posting-1',
    company: 'Northwind',
    title: 'Product Manager Intern',
    stage: 'approved',
    appliedAt: null,
    followUpDate: null,
    hasFollowedUp: false,
    deadline: null,
    createdAt: '2027-02-20T12:00:00Z',
    readyDraftId: 'draft-1',
    latestDraftId: 'draft-1',
    latestDraftStatus: 'ready',
    isApproved: true,
    pendingChangeCount: 0,
    unresolvedLineCount: 0,
    ...overrides,
  };
}

export const APPLIED_FIELDS = {
  stage: 'applied',
  appliedAt: '2027-03-01',
  followUpDate: '2027-03-15',
};
export const UNAPPROVED_FIELDS = {stage: 'drafted', isApproved: false, pendingChangeCount: 5};

export function buildApplication(overrides) {
  return buildSummary({
    url: 'https://careers.northwind.example/4821',
    location: 'Seattle, WA',
    notes: '',
    outreachNotes: [
      {connection: 'alumni', text: 'Hi [name], we share [school].', findings: []},
      {connection: 'former_colleague', text: 'Hi [name], we share [employer].', findings: []},
    ],
    contacts: [],
    ...overrides,
  });
}

export function buildContact(overrides) {
  return {
    id: 'contact-1',
    name: 'Lena Sato',
    connection: 'alumni',
    contactedOn: '2027-03-02',
    replied: false,
    ...overrides,
  };
}
