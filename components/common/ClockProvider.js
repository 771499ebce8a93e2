import { toCalendarDate } from '@sobrou/domain/dates';
import { useEffect, useState } from 'react';
import { NowContext, TodayContext } from '../../contexts/ClockContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useForegroundEffect } from '../../hooks/useForegroundEffect.js';

const MINUTE_MS = 60_000;

/** Provides the time, refreshed on each minute boundary and on returning to the app, and its calendar date. */
export function ClockProvider({ children }) {
  const { getNowMs } = useServices();
  const [nowMs, setNowMs] = useState(getNowMs);

  useForegroundEffect(() => setNowMs(getNowMs()));
  useEffect(() => {
    let timerId;
    function scheduleTick() {
      timerId = setTimeout(
        () => {
          setNowMs(getNowMs());
          scheduleTick();
        },
        MINUTE_MS - (getNowMs() % MINUTE_MS),
      );
    }
    scheduleTick();
    return () => clearTimeout(timerId);
  }, [getNowMs]);

  return (
    <NowContext value={nowMs}>
      <TodayContext value={toCalendarDate(nowMs)}>{children}</TodayContext>
    </NowContext>
  );
}
