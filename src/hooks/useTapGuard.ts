import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface TapGuard {
  isGuarded: boolean;
  startGuard: () => void;
}

/** Keeps the second tap of a double tap off a control that replaces the tapped one. */
export function useTapGuard({ isGuardedOnMount = false } = {}): TapGuard {
  const [isGuarded, setIsGuarded] = useState(isGuardedOnMount);

  useEffect(() => {
    if (!isGuarded) {
      return undefined;
    }
    const timeout = setTimeout(
      () => setIsGuarded(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [isGuarded]);

  return { isGuarded, startGuard: () => setIsGuarded(true) };
}
