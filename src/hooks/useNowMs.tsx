import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/models/calendar';

import { useServices } from './useServices';

const NowContext = createContext(0);

/** Runs the one timer behind every relative time in the app. */
export function NowProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    const updateNow = (): void => setNowMs(clock.getNowMs());
    const timer = setInterval(updateNow, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);

  return <NowContext value={nowMs}>{children}</NowContext>;
}

/** Returns the current time, updated each minute and on return to the foreground. */
export function useNowMs(): number {
  return use(NowContext);
}
