import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// The first render also transforms React Native's lazily loaded modules.
configure({ asyncUtilTimeout: 20_000 });

// The query cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
