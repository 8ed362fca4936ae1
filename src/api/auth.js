export const createAuthCalls = http => ({
  requestCode: body => http.post('/auth/code', body),
  verifyCode: body => http.post('/auth/verify', body),
  createNonce: () => http.post('/auth/nonce'),
  verifyPlatformSignIn: body => http.post('/auth/platform', body),
  signOut: () => http.delete('/auth/session'),
});
