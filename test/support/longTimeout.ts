// A function's first call starts a process, and contending transactions wait seconds for a lock.
// Jest 29 ignores `testTimeout` in a project's own settings.
jest.setTimeout(120_000);
