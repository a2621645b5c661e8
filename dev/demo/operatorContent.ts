import { DAY_MS, NOTICES_PATH, SUBSCRIPTION_PLANS_PATH, type Notice } from '../../src/domain';
import { FAKE_SUBSCRIPTION_PLANS } from '../fakes/fakeSubscriptionService';

function listNotices(nowMs: number): Notice[] {
  return [
    {
      id: 'register-import',
      kind: 'update',
      title: 'Bring your register in',
      body: 'You can import students from an Excel or CSV file. You see every row before anything is saved.',
      publishedAtMs: nowMs - 2 * DAY_MS,
    },
    {
      id: 'planned-maintenance',
      kind: 'notice',
      title: 'Maintenance on Sunday night',
      body: 'Syncing may pause between 1:00 am and 2:00 am. Keep working as usual: your entries stay on the phone and sync afterwards.',
      publishedAtMs: nowMs - 9 * DAY_MS,
    },
    {
      id: 'upi-codes',
      kind: 'update',
      title: 'UPI QR codes for dues',
      body: 'Add your UPI ID to the library profile, and students can scan a code for the exact amount due.',
      publishedAtMs: nowMs - 34 * DAY_MS,
    },
  ];
}

export function listOperatorDocuments(
  nowMs: number,
): (readonly [path: string, document: object])[] {
  return [
    ...listNotices(nowMs).map((notice) => [`${NOTICES_PATH}/${notice.id}`, notice] as const),
    ...FAKE_SUBSCRIPTION_PLANS.map(
      (plan) => [`${SUBSCRIPTION_PLANS_PATH}/${plan.id}`, plan] as const,
    ),
  ];
}
