export const createFactCalls = http => ({
  getFacts: () => http.get('/facts'),
  saveFacts: body => http.put('/facts', body),
});
