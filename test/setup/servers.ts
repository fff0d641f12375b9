// A real server can report a state between two of its own updates. The first failure stays in the log.
jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });
