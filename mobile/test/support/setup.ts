import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// The first render also transforms React Native's lazily loaded modules.
configure({ asyncUtilTimeout: 20_000 });

// The library's own hook yields to the event loop first, so the app's pending queries and timers
// would render outside act(). This one runs before it.
afterEach(cleanupAsync);

// A query's five-minute garbage collection timer would keep its test file in the worker's memory.
const queryTimers: ReturnType<typeof setTimeout>[] = [];
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs).unref();
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout,
  setInterval,
  clearInterval,
});
afterAll(() => queryTimers.forEach(clearTimeout));
