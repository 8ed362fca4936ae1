export const createDraftCalls = http => ({
  createDraft: body => http.post('/drafts', body),
  getDraft: ({draftId}) => http.get(`/drafts/${draftId}`),
  cancelDraft: ({draftId}) => http.post(`/drafts/${draftId}/cancel`),
  requestRevision: ({draftId, ...body}) => http.post(`/drafts/${draftId}/revision`, body),
  decideLine: ({draftId, lineId, ...body}) => http.put(`/drafts/${draftId}/lines/${lineId}`, body),
  setLayout: ({draftId, ...body}) => http.put(`/drafts/${draftId}/layout`, body),
  approveDraft: ({draftId}) => http.post(`/drafts/${draftId}/approval`),
});
