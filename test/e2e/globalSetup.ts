import { startTemporaryStack } from '../../dev/stack/temporaryStack';

export default async function startStack() {
  const { serverUrl, previewUrl, stopStack } = await startTemporaryStack();
  process.env.E2E_BASE_URL = serverUrl;
  process.env.E2E_PREVIEW_URL = previewUrl;
  return stopStack;
}
