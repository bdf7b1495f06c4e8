import type { AppLifecycle } from './services';

export const STORE_TIMEOUT_MS = 15_000;

/**
 * Settles like `request`, or rejects once the app has been active for STORE_TIMEOUT_MS in total.
 * The payment sheet makes the app `inactive` on iOS and `background` on Android, so the time that
 * the user spends in it does not count. A timeout does not cancel `request`.
 */
export function applyStoreTimeout<Result>(
  request: Promise<Result>,
  lifecycle: AppLifecycle,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let remainingMs = STORE_TIMEOUT_MS;
    let countdown: { timer: ReturnType<typeof setTimeout>; startTime: number } | null = null;

    function pauseCountdown(): void {
      if (!countdown) return;
      clearTimeout(countdown.timer);
      remainingMs -= performance.now() - countdown.startTime;
      countdown = null;
    }

    function updateCountdown(): void {
      pauseCountdown();
      if (lifecycle.getState() !== 'active') return;
      countdown = { timer: setTimeout(handleTimeout, remainingMs), startTime: performance.now() };
    }

    function stopCountdown(): void {
      pauseCountdown();
      unsubscribe();
    }

    function handleTimeout(): void {
      stopCountdown();
      reject(new Error(`store request exceeded ${STORE_TIMEOUT_MS} ms of active time`));
    }

    const unsubscribe = lifecycle.subscribe(updateCountdown);
    updateCountdown();
    request.finally(stopCountdown).then(resolve, reject);
  });
}
