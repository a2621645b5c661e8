import { addDaysToDate, type Mutation } from '../../../src/domain';
import { buildExpense } from '../../support/mutationBuilders';
import type { UserContext, WeightedGenerator } from './userContext';

export function generateExpense({ random, today }: UserContext): Mutation {
  return buildExpense({ date: addDaysToDate(today, -random.nextInteger(0, 40)) });
}

export const FINANCE_GENERATORS: WeightedGenerator[] = [[2, generateExpense]];
