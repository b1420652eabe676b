import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { clockRead, readClock } from '../state/calendarSlice';
import { usePlatform } from './usePlatform';

const POLL_INTERVAL_MS = 60_000;

/** Copies the clock to the store once a minute, and on resume because timers stop in the background. */
export function useClockSync() {
  const { clock } = usePlatform();
  const dispatch = useDispatch();

  useEffect(() => {
    const syncClock = () => dispatch(clockRead(readClock(clock)));
    const intervalId = setInterval(syncClock, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', syncClock);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock, dispatch]);
}
