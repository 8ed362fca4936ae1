export const createCreditCalls = http => ({
  getCredits: () => http.get('/credits'),
  verifyPurchase: body => http.post('/purchases/verify', body),
});
