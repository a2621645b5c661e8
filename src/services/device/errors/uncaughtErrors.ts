import type { ErrorLogService } from '../../interfaces';

/** React Native's own handler ends the app after a fatal error, so the log is written first. */
export function logUncaughtErrors(errorLog: ErrorLogService): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void errorLog.addError('uncaught', error).finally(() => defaultHandler(error, isFatal));
  });
}
