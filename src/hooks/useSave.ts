import type {
  CallableName,
  CallableRequest,
  CallableResponse,
  Mutation,
  Rejection,
} from '../domain';
import { describeRejection, t } from '../i18n';
import type { EnqueueOptions } from '../sync';
import { useServices } from './useServices';
import { useAccount } from './useSession';
import { useToday } from './useToday';

export interface SaveFailure {
  isAccepted: false;
  /** In the user's words. */
  message: string;
  /** `null` when storage or the network failed. */
  rejection: Rejection | null;
}

export type SaveResult = { isAccepted: true } | SaveFailure;

/** Saves a change to the open library through the queue, online or offline. */
export function useSaveMutation() {
  const { haptics, reportError } = useServices();
  const { sync } = useAccount();
  const today = useToday();

  function getView() {
    return sync.store.getState().openLibrary?.view ?? null;
  }

  return async (mutation: Mutation, options?: EnqueueOptions): Promise<SaveResult> => {
    try {
      const result = await sync.enqueueMutation(mutation, options);
      if (!result.isAccepted) {
        return { ...result, message: describeRejection(result.rejection, getView(), today) };
      }
    } catch (error) {
      reportError(`enqueue ${mutation.type}`, error);
      return { isAccepted: false, message: t('shell:storageFailure'), rejection: null };
    }
    haptics.playSaveFeedback();
    return { isAccepted: true };
  };
}

type CallResult<Name extends CallableName> =
  Extract<CallableResponse<Name>, { isAccepted: true }> | SaveFailure;

/** Calls one of the functions that need a connection. */
export function useCallFunction() {
  const { backend, reportError } = useServices();
  const today = useToday();

  return async <Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallResult<Name>> => {
    try {
      const response: CallableResponse<CallableName> = await backend.callFunction(name, request);
      if (response.isAccepted) return response as CallResult<Name>;
      return { ...response, message: describeRejection(response.rejection, null, today) };
    } catch (error) {
      reportError(`call ${name}`, error);
      return { isAccepted: false, message: t('shell:networkFailure'), rejection: null };
    }
  };
}
