export const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
export const PROBE_INTERVAL_MS = 5_000;
export const RENDER_POLL_MS = 3_000;
/** While the server is working on what a screen shows. */
export const BUSY_POLL_MS = 1_500;
/** Otherwise, to pick up what other phones did. */
export const IDLE_POLL_MS = 15_000;
export const SEARCH_DELAY_MS = 150;
export const TOAST_MS = 5_000;
export const RESEND_CODE_S = 40;
export const BACKFILL_INTERVAL_MS = 10 * 60_000;
export const REPORT_WAIT_MS = 120_000;
