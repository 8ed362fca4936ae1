/** @returns {import('../api/schema').components['schemas']['AccountResponse']} */
export function buildAccount(overrides) {
  return {
    id: 'account-1',
    email: 'maya@example.com',
    fullName: 'Maya Castillo',
    school: 'Lakeshore School of Business',
    targetTitles: ['Product manager'],
    targetCities: ['Seattle'],
    credits: 2,
    freeSearchesLeft: 5,
    paidSearchesLeft: 0,
    appearance: 'system',
    isOnboarded: true,
    modelProvider: 'Example AI',
    hasModelConsent: true,
    accountToken: 'account-token-1',
    ...overrides,
  };
}
