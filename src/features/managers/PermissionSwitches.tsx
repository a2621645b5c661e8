import { RowGroup, SectionLabel, SwitchRow } from '../../components';
import { PERMISSIONS, type Permission } from '../../domain';
import { PERMISSION_TEXTS } from './permissionTexts';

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
      <SectionLabel>What they can do</SectionLabel>
      <RowGroup>
        {PERMISSIONS.map((permission) => (
          <SwitchRow
            key={permission}
            {...PERMISSION_TEXTS[permission]}
            value={value.includes(permission)}
            onChange={(isGranted) => setPermission(permission, isGranted)}
          />
        ))}
      </RowGroup>
    </>
  );
}
