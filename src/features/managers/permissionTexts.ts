import { normalizePermissions, PERMISSIONS, type Member, type Permission } from '../../domain';
import { t } from '../../i18n';

export function getRoleLabel({ role }: Member): string {
  return role === 'owner' ? t('common:role.owner') : t('common:role.manager');
}

export function getPermissionTexts(permission: Permission) {
  return {
    label: t(`managers:permission.${permission}`),
    description: t(`managers:permissionDescription.${permission}`),
  };
}

/** It omits a permission that only a later release knows. */
export function describePermissions(permissions: readonly Permission[]): string {
  const knownPermissions = normalizePermissions(permissions);
  if (knownPermissions.length === 0) return t('managers:noPermissions');
  if (knownPermissions.length === PERMISSIONS.length) return t('managers:allPermissions');
  return knownPermissions.map((permission) => getPermissionTexts(permission).label).join(', ');
}
