const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(isMet: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadlineMs) throw new Error(`${isMet} was false for ${TIMEOUT_MS} ms`);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
