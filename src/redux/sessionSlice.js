import {createSlice} from '@reduxjs/toolkit';

// The token itself stays in the keychain and the api module.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** @type {'restoring' | 'signedIn' | 'signedOut' | 'expired'} */
    status: 'restoring',
    /** The account that owns the cached data. It outlives an expired token. */
    accountId: null,
  },
  reducers: {
    sessionRestored: (_state, {payload: {accountId, hasToken}}) => {
      if (!accountId) {
        return {status: 'signedOut', accountId: null};
      }
      return {status: hasToken ? 'signedIn' : 'expired', accountId};
    },
    signedIn: (_state, {payload: accountId}) => ({status: 'signedIn', accountId}),
    sessionExpired: state => ({...state, status: 'expired'}),
    signedOut: () => ({status: 'signedOut', accountId: null}),
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectIsSignedIn: state => state.status === 'signedIn',
    selectAccountId: state => state.accountId,
  },
});

export const {sessionRestored, signedIn, sessionExpired, signedOut} = sessionSlice.actions;
export const {selectSessionStatus, selectIsSignedIn, selectAccountId} = sessionSlice.selectors;
