export const createAccountCalls = http => ({
  getAccount: () => http.get('/account'),
  updateAccount: body => http.patch('/account', body),
  deleteAccount: () => http.delete('/account'),
});
