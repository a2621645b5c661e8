import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { PurchaseResult, RestoreResult } from '../../services/interfaces';

export type StoreOutcome = (PurchaseResult | RestoreResult)['outcome'] | 'failed';

export const OFFERS_QUERY_KEY = ['offers'];

/** Runs one purchase or restore at a time, and keeps its outcome. */
export function useStoreRequest() {
  const { reportError } = useServices();
  const queryClient = useQueryClient();
  const [isPending, setIsPending] = useState(false);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

  async function runStoreRequest(sendRequest: () => Promise<PurchaseResult | RestoreResult>) {
    setIsPending(true);
    setOutcome(null);
    try {
      const result = await sendRequest();
      if ('entitlement' in result) {
        queryClient.setQueryData<object>(OFFERS_QUERY_KEY, (offers) => ({
          ...offers,
          entitlement: result.entitlement,
        }));
      }
      setOutcome(result.outcome);
    } catch (error) {
      reportError('store request', error);
      setOutcome('failed');
    }
    setIsPending(false);
  }

  return { runStoreRequest, isPending, outcome };
}
