/** `npm run capture:screenshots -- [PATTERN]`: captures every screen and state, or those that match. */
import { startTemporaryStack } from '../stack/temporaryStack';
import { captureScreenshots } from './captureScreenshots';

const namePattern = new RegExp(process.argv[2] ?? '');

void startTemporaryStack().then((stack) =>
  captureScreenshots(stack, namePattern).finally(stack.stopStack),
);
