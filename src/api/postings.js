export const createPostingCalls = http => ({
  readPosting: body => http.post('/postings/read', body),
  readPostingText: body => http.post('/postings/text', body),
  getPosting: ({postingId}) => http.get(`/postings/${postingId}`),
  updatePosting: ({postingId, ...body}) => http.patch(`/postings/${postingId}`, body),
  answerQuestion: ({postingId, questionId, ...body}) =>
    http.put(`/postings/${postingId}/questions/${encodeURIComponent(questionId)}`, body),
  listDeclinedSkills: () => http.get('/declined-skills'),
  deleteDeclinedSkill: ({declinedSkillId}) => http.delete(`/declined-skills/${declinedSkillId}`),
});
