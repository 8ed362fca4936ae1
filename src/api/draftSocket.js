/**
 * Call `onProgress({status, step})` for each change of the draft, and `onClose()` when the socket
 * drops or the draft ends. Returns a function that closes the socket without calling `onClose`.
 */
export function openDraftSocket({baseUrl, token, draftId, onProgress, onClose}) {
  const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/drafts/${draftId}/progress`);
  socket.onopen = () => socket.send(JSON.stringify({token}));
  socket.onmessage = event => onProgress(JSON.parse(event.data));
  socket.onclose = onClose;
  return () => {
    socket.onclose = null;
    socket.close();
  };
}
