export function buildFact(overrides) {
  return {
    id: 'fact-1',
    text: 'Cut delivery time 18%',
    source: 'resume',
    confirmed: true,
    isOnResume: true,
    sortIndex: 0,
    ...overrides,
  };
}

export function buildJob(overrides) {
  return {
    id: 'job-1',
    kind: 'experience',
    employer: 'Alder Logistics',
    title: 'Operations Manager',
    location: 'Chicago, IL',
    startDate: '2022-07',
    endDate: '2025-06',
    sortIndex: 0,
    confirmed: true,
    facts: [buildFact()],
    ...overrides,
  };
}

export function buildEducation(overrides) {
  return {
    id: 'education-1',
    school: 'Lakeshore School of Business',
    degree: 'MBA',
    location: '',
    startDate: null,
    endDate: '2027',
    sortIndex: 0,
    confirmed: true,
    facts: [],
    ...overrides,
  };
}

export function buildProfile(overrides) {
  return {
    fullName: 'Maya Castillo',
    email: 'maya@example.com',
    phone: '',
    city: 'Chicago, IL',
    links: [],
    confirmed: true,
    ...overrides,
  };
}

/** @returns {import('../api/schema').components['schemas']['FactBaseResponse']} */
export function buildFactBase(overrides) {
  return {
    profile: buildProfile(),
    jobs: [buildJob()],
    education: [],
    additional: [],
    otherLines: [],
    ...overrides,
  };
}
