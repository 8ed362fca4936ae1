export const createApplicationCalls = http => ({
  listApplications: () => http.get('/applications'),
});
