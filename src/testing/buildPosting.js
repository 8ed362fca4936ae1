export function buildQuestion(subject = 'A/B testing') {
  return {
    id: `question-${subject}`,
    requirement: `Experience with ${subject}`,
    subject,
    prompt: `Have you used ${subject}?`,
  };
}

/** @returns {import('../api/schema').components['schemas']['PostingResponse']} */
export function buildPosting(overrides) {
  return {
    id: 'posting-1',
    url: 'https://careers.northwind.example/jobs/4821',
    title: 'Product Manager Intern',
    company: 'Northwind',
    location: 'Seattle, WA',
    requirements: [{text: 'Experience with SQL', isRequired: true, coverage: 'covered'}],
    keywords: ['SQL'],
    questions: [],
    motivation: '',
    existingApplicationId: null,
    ...overrides,
  };
}

export function buildRole(company, overrides) {
  return {
    title: 'Product Manager',
    company,
    city: 'Seattle, WA',
    otherLocationCount: 0,
    url: `https://${company.toLowerCase()}.example/jobs/1`,
    reason: 'Role in Seattle that matches “Product manager”.',
    applicationId: null,
    ...overrides,
  };
}
