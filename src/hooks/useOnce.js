import { useRef } from 'react';

/** Wraps an async handler so that taps are ignored while it runs. */
export function useOnce(handler) {
  const isRunning = useRef(false);
  return async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await handler(...args);
    } finally {
      isRunning.current = false;
    }
  };
}
