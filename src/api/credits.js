export const createCreditCalls = http => ({
  getCredits: () => http.get('/credits'),
});
