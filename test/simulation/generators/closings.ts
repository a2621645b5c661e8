import { getClosingIndex } from '../../../src/domain/closings';
import { prepareClosing } from '../../support/mutations/cashMutations';
import type { UserContext, WeightedGenerator } from './userContext';

function generateClosing(context: UserContext) {
  const { random, member } = context;
  const countedPaise = random.nextInteger(0, 2000) * 100;
  const handedOverPaise = random.nextInteger(0, countedPaise);
  const { type, input } = prepareClosing(context, member.userId, { countedPaise, handedOverPaise });
  return { type, input: { ...input, id: random.generateId() } };
}

function generateConfirmation({ random, view }: UserContext) {
  const [closing] = getClosingIndex(view).closings;
  if (!closing) return undefined;
  const input = {
    closingId: closing.id,
    expectedReceivedPaise: closing.confirmation?.receivedPaise ?? null,
    receivedPaise: random.pickItem([closing.handedOverPaise, 0, null]),
  };
  return { type: 'confirmHandover', input };
}

export const CLOSING_GENERATORS: WeightedGenerator[] = [
  [2, generateClosing],
  [1, generateConfirmation],
];
