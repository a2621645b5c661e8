import { PERMISSIONS, type Permission } from '../../domain';

export const PERMISSION_TEXTS: Record<Permission, { label: string; description: string }> = {
  students: {
    label: 'Students',
    description: 'Add, edit and renew students, and mark them as left',
  },
  fees: {
    label: 'Fees',
    description: 'See dues and totals, collect, give discounts, void and refund',
  },
  expenses: { label: 'Expenses', description: 'See, add, edit and delete expenses' },
  finance_view: { label: 'Profit', description: 'See collections, net profit and the daily cash' },
  seats: { label: 'Seats', description: 'See the seat map, move students, add and rename seats' },
  plans: { label: 'Plans & shifts', description: 'Change prices, durations and shift hours' },
  reports: { label: 'Reports', description: 'Share PDFs and export what they can see' },
  templates: { label: 'Templates', description: 'Change the WhatsApp messages' },
};

export function describePermissions(permissions: readonly Permission[]): string {
  if (permissions.length === 0) return 'No permissions';
  if (permissions.length === PERMISSIONS.length) return 'All permissions';
  const ordered = PERMISSIONS.filter((permission) => permissions.includes(permission));
  return ordered.map((permission) => PERMISSION_TEXTS[permission].label).join(', ');
}
