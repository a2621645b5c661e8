import {
  joinDetails,
  PERMISSIONS,
  type ActivityDetails,
  type Library,
  type Permission,
  type TeamActivityType,
} from '../../domain';
import { getStaffName, t } from '../../i18n';

function listDifference(included: readonly Permission[], excluded: readonly Permission[]): string {
  return PERMISSIONS.filter(
    (permission) => included.includes(permission) && !excluded.includes(permission),
  )
    .map((permission) => t(`managers:permission.${permission}`))
    .join(', ');
}

export function describeTeamActivity(
  type: TeamActivityType,
  { managerId, managerName, permissions = [], previousPermissions = [] }: ActivityDetails,
  library: Library,
): { title: string; details: string } {
  const name = managerId
    ? getStaffName(library, managerId)
    : (managerName ?? t('activity:team.unnamed'));
  const granted = listDifference(permissions, previousPermissions);
  const removed = listDifference(previousPermissions, permissions);
  return {
    title: t(`activity:team.${type}`, { name }),
    details: joinDetails([
      type === 'renameManager' &&
        managerName &&
        t('activity:team.previousName', { name: managerName }),
      granted && t('activity:team.granted', { permissions: granted }),
      removed && t('activity:team.removed', { permissions: removed }),
    ]),
  };
}
