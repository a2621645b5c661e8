import { RowGroup, SectionLabel, SwitchRow } from '../../components';
import { PERMISSIONS, type Permission } from '../../domain';
import { t } from '../../i18n';
import { getPermissionTexts } from './permissionTexts';

interface PermissionSwitchesProps {
  value: readonly Permission[];
  onChange: (permissions: Permission[]) => void;
}

export function PermissionSwitches({ value, onChange }: PermissionSwitchesProps) {
  function setPermission(changed: Permission, isGranted: boolean) {
    onChange(
      PERMISSIONS.filter((permission) =>
        permission === changed ? isGranted : value.includes(permission),
      ),
    );
  }

  return (
    <>
      <SectionLabel>{t('managers:permissionsTitle')}</SectionLabel>
      <RowGroup>
        {PERMISSIONS.map((permission) => (
          <SwitchRow
            key={permission}
            {...getPermissionTexts(permission)}
            value={value.includes(permission)}
            onChange={(isGranted) => setPermission(permission, isGranted)}
          />
        ))}
      </RowGroup>
    </>
  );
}
