export const createAuthCalls = http => ({
  requestCode: body => http.post('/auth/code', body),
  verifyCode: body => http.post('/auth/verify', body),
  signOut: () => http.delete('/auth/session'),
});
