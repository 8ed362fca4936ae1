import {startStack} from './startStack.mjs';

export default async function setUpStack() {
  const {apiUrl, previewUrl, stop} = await startStack();
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_PREVIEW_URL = previewUrl;
  return stop;
}
