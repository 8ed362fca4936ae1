// A 5 MB file on a slow connection outlasts the default timeout.
const UPLOAD_TIMEOUT_MS = 120000;

export const createFactCalls = http => ({
  getFacts: () => http.get('/facts'),
  saveFacts: body => http.put('/facts', body),
  pasteResume: body => http.post('/resume/text', body),

  /** `onProgress` receives the uploaded fraction, from 0 to 1. */
  uploadResume: ({file, onProgress}) => {
    const form = new FormData();
    form.append('file', file.formValue);
    return http.post('/resume/parse', form, {
      headers: {'Content-Type': 'multipart/form-data'},
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({progress = 0}) => onProgress(progress),
    });
  },
});
