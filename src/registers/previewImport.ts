import type { LibraryView } from '../domain';
import type { BatchOptions } from '../eventLoop/mapInBatches';
import { listQuestions, type Question } from './listQuestions';
import { summarizeImport, type ImportSummary } from './planning/importSummary';
import { planImport, type ImportPlan } from './planning/planImport';
import type { PlanningContext } from './planning/RowPlanner';
import { readRegister, type ReadingChoices, type RegisterReading } from './reading/readRegister';
import type { Register } from './reading/register';

export interface ImportPreview {
  reading: RegisterReading;
  plan: ImportPlan;
  summary: ImportSummary;
  questions: Question[];
}

/** Reads `register` and checks it against the library. It changes nothing. */
export async function previewImport(
  view: LibraryView,
  register: Register,
  readingChoices: ReadingChoices,
  context: Omit<PlanningContext, 'answers'>,
  batchOptions?: BatchOptions,
): Promise<ImportPreview> {
  const reading = await readRegister(register, context.today, readingChoices, batchOptions);
  const { answers } = reading.context;
  const plan = await planImport(view, reading.entries, { ...context, answers }, batchOptions);
  const questions = listQuestions(register, readingChoices, reading, plan.rows);
  return { reading, plan, summary: summarizeImport(plan.rows), questions };
}
