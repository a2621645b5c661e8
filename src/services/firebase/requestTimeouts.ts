/** A call that times out may still commit, which is why every function is safe to repeat. */
export const REQUEST_TIMEOUT_MS = 45_000;

/** These delete every record of a library before they answer, which can take minutes. */
const DELETION_FUNCTION_NAMES: readonly string[] = ['deleteLibrary', 'deleteAccount'];
const DELETION_TIMEOUT_MS = 600_000;

const FUNCTION_URL_PATTERN = /^https:\/\/[\w-]+\.cloudfunctions\.net\/(\w+)/;
/** Firestore's listeners use another path, and must stay open. */
const REST_URL_PATTERN =
  /^https:\/\/(firestore|securetoken|identitytoolkit)\.googleapis\.com\/v1\//;

export function getFunctionTimeoutMs(functionName: string): number {
  return DELETION_FUNCTION_NAMES.includes(functionName) ? DELETION_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

function getUrlTimeoutMs(url: string): number | null {
  const functionName = FUNCTION_URL_PATTERN.exec(url)?.[1];
  if (functionName) return getFunctionTimeoutMs(functionName);
  return REST_URL_PATTERN.test(url) ? REQUEST_TIMEOUT_MS : null;
}

/**
 * Returns a `fetch` that aborts a Firebase request at its timeout. The SDKs call the global `fetch`
 * and take no abort signal. On Android an abandoned request keeps one of the five connections to
 * its host, so five stalled requests would stop sync until a restart.
 */
export function addAbortTimeout(sendFetch: typeof fetch): typeof fetch {
  return (resource, options) => {
    const timeoutMs = typeof resource === 'string' ? getUrlTimeoutMs(resource) : null;
    if (timeoutMs === null || options?.signal) return sendFetch(resource, options);
    const controller = new AbortController();
    // The timer also covers the body. Aborting a finished request has no effect.
    setTimeout(() => controller.abort(), timeoutMs);
    return sendFetch(resource, { ...options, signal: controller.signal });
  };
}
