export const createApplicationCalls = http => ({
  listApplications: () => http.get('/applications'),
  getApplication: ({applicationId}) => http.get(`/applications/${applicationId}`),
  updateApplication: ({applicationId, ...body}) =>
    http.patch(`/applications/${applicationId}`, body),
  changeStage: ({applicationId, ...body}) => http.put(`/applications/${applicationId}/stage`, body),
  deleteApplication: ({applicationId}) => http.delete(`/applications/${applicationId}`),
  editOutreachNote: ({applicationId, connection, ...body}) =>
    http.put(`/applications/${applicationId}/outreach-notes/${connection}`, body),
  saveContact: ({applicationId, contactId, ...body}) =>
    http.put(`/applications/${applicationId}/contacts/${contactId}`, body),
  deleteContact: ({applicationId, contactId}) =>
    http.delete(`/applications/${applicationId}/contacts/${contactId}`),
});
