export const createSearchCalls = http => ({
  createSearch: body => http.post('/searches', body),
  getLatestSearch: () => http.get('/searches/latest'),
});
