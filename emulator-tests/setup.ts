import { onLog } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';

/** The Firestore emulator can corrupt a gRPC stream, after which the SDK waits for a minute. */
const CORRUPT_STREAM_MESSAGE = 'Received message larger than max';

declare global {
  /** How many streams the emulator has corrupted. setupEnvironment.js reads it. */
  var corruptStreamCount: number;
}

globalThis.corruptStreamCount = 0;
// The SDK logs a warning for each write that the rules refuse.
setLogLevel('error');
onLog(({ message }) => {
  if (message.includes(CORRUPT_STREAM_MESSAGE)) globalThis.corruptStreamCount += 1;
});

// setupEnvironment.js limits this to the tests during which a stream was corrupted.
jest.retryTimes(1);
