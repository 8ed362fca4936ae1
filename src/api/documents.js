export const createDocumentCalls = http => ({
  exportWordDocument: ({draftId, ...body}) => http.post(`/drafts/${draftId}/word-export`, body),
});
