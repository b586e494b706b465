import { HOUR_MS } from '../../constants/time';
import { startElapsedTimer } from './elapsedTimer';

it('does not end early on timers that a forward clock jump fires', () => {
  let now = 0;
  let fireTimer: () => void = () => undefined;
  const clock = {
    getTimeMs: () => now,
    startTimer: (_delayMs: number, callback: () => void) => {
      fireTimer = callback;
      return () => undefined;
    },
  };
  const fireAfter = (advanceMs: number) => {
    now += advanceMs;
    fireTimer();
  };
  const callback = jest.fn();
  startElapsedTimer(clock, 2000, callback);

  fireAfter(HOUR_MS);
  fireAfter(1000);
  expect(callback).not.toHaveBeenCalled();
  fireAfter(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});
