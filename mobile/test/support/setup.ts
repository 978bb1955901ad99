import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// The first render also transforms React Native's lazily loaded modules.
configure({ asyncUtilTimeout: 20_000 });

// The library's own hook yields to the event loop first, so the app's pending queries and timers
// would render outside act(). This one runs before it.
afterEach(cleanupAsync);

// The query cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
