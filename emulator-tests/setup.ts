// The Firestore emulator can corrupt a gRPC stream, after which the SDK waits for a minute.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
