import { randomUUID } from 'node:crypto';

import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  createCountSchema,
  createCountTextSchema,
  createLineSchema,
  createParagraphSchema,
  dateSchema,
  emailSchema,
  formatRupees,
  getEntitlementPath,
  getLibraryPath,
  idSchema,
  LIMITS,
  markRestored,
  nameSchema,
  NOTICES_PATH,
  positiveAmountTextSchema,
  SUBSCRIPTION_PLANS_PATH,
  type Entitlement,
  type Library,
  type Notice,
  type SubscriptionPlan,
} from '../src/domain';
import { describeFieldError } from '../src/i18n';

const NOTICE_BODY_LENGTH = 2000;
const MAX_BENEFIT_COUNT = 10;
const MAX_SKIPPED_RECEIPT_COUNT = 10_000;

/** A mistake in the command line, reported without a stack trace. */
export class UsageError extends Error {}

const planIdSchema = z
  .string()
  .regex(/^[a-z\d][a-z\d-]{0,63}$/, 'Use lower-case letters, digits and hyphens.');

const noticeOptionsSchema = z.strictObject({
  title: createLineSchema(LIMITS.nameLength, 'titleRequired'),
  body: createParagraphSchema(NOTICE_BODY_LENGTH).min(1, 'Enter the text.'),
  kind: z.enum(['notice', 'update']).default('notice'),
});

const planOptionsSchema = z.strictObject({
  plan: planIdSchema,
  name: nameSchema,
  price: positiveAmountTextSchema,
  months: createCountTextSchema(createCountSchema(1, LIMITS.durationMonths)),
  benefit: z
    .array(createLineSchema(LIMITS.nameLength, 'titleRequired'))
    .max(MAX_BENEFIT_COUNT)
    .default([]),
});

const entitlementOptionsSchema = z.strictObject({
  email: emailSchema,
  plan: planIdSchema,
  until: z
    .string()
    .regex(/^\d{4}-\d\d-\d\d$/, 'Use YYYY-MM-DD.')
    .pipe(dateSchema),
});

const restoreOptionsSchema = z.strictObject({
  library: idSchema.optional(),
  'skip-receipts': createCountTextSchema(createCountSchema(0, MAX_SKIPPED_RECEIPT_COUNT)),
});

function parseOptions<Options>(schema: z.ZodType<Options>, options: object): Options {
  // An operator is better served by zod's exact default messages than by the app's general one.
  const parsed = schema.safeParse(options, { error: z.locales.en().localeError });
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path: [name], message }) => {
    if (typeof name !== 'string') return message;
    return name in options ? `--${name}: ${describeFieldError(message)}` : `--${name} is required.`;
  });
  throw new UsageError(problems.join('\n'));
}

async function publishNotice(app: App, options: object): Promise<string> {
  const fields = parseOptions(noticeOptionsSchema, options);
  const notice: Notice = { id: randomUUID(), ...fields, publishedAtMs: Date.now() };
  const path = `${NOTICES_PATH}/${notice.id}`;
  await getFirestore(app).doc(path).set(notice);
  return `Published ${path}`;
}

async function publishPlan(app: App, options: object): Promise<string> {
  const { plan: id, name, price, months, benefit } = parseOptions(planOptionsSchema, options);
  const plan: SubscriptionPlan = {
    id,
    name,
    pricePaise: price,
    durationMonths: months,
    benefits: benefit,
  };
  const path = `${SUBSCRIPTION_PLANS_PATH}/${id}`;
  await getFirestore(app).doc(path).set(plan);
  return `Published ${path} at ${formatRupees(price)}`;
}

async function setEntitlement(app: App, options: object): Promise<string> {
  const { email, plan: planId, until } = parseOptions(entitlementOptionsSchema, options);
  const firestore = getFirestore(app);
  const planSnapshot = await firestore.doc(`${SUBSCRIPTION_PLANS_PATH}/${planId}`).get();
  const plan = planSnapshot.data() as SubscriptionPlan | undefined;
  if (!plan) throw new UsageError(`--plan: No subscription plan has the id ${planId}.`);
  const [user] = (await getAuth(app).getUsers([{ email }])).users;
  if (!user) throw new UsageError(`--email: No account has the address ${email}.`);

  const entitlement: Entitlement = { planId, planName: plan.name, endDate: until };
  await firestore.doc(getEntitlementPath(user.uid)).set(entitlement);
  return `${email} has ${plan.name} until ${until}`;
}

async function markLibrariesRestored(app: App, options: object): Promise<string> {
  const { library: libraryId, 'skip-receipts': skippedCount } = parseOptions(
    restoreOptionsSchema,
    options,
  );
  const firestore = getFirestore(app);
  const references = libraryId
    ? [firestore.doc(getLibraryPath(libraryId))]
    : await firestore.collection('libraries').listDocuments();
  let markedCount = 0;
  for (const reference of references) {
    const isMarked = await firestore.runTransaction(async (transaction) => {
      const library = (await transaction.get(reference)).data() as Library | undefined;
      if (library) transaction.set(reference, markRestored(library, Date.now(), skippedCount));
      return library !== undefined;
    });
    if (isMarked) markedCount += 1;
  }
  if (libraryId && markedCount === 0)
    throw new UsageError(`--library: No library has the id ${libraryId}.`);
  return `Libraries marked as restored: ${markedCount}`;
}

/** Each command validates its options before it writes, and resolves with a line to print. */
export const OPERATOR_COMMANDS = new Map([
  ['publish-notice', publishNotice],
  ['publish-plan', publishPlan],
  ['set-entitlement', setEntitlement],
  ['mark-restored', markLibrariesRestored],
]);
