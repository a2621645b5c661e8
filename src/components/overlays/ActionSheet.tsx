import { MenuRow } from '../display/MenuRow';
import { RowGroup } from '../display/RowGroup';
import type { IconComponent } from '../primitives/Icon';
import { BottomSheet } from './BottomSheet';
import { SheetContent } from './SheetContent';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconComponent;
  destructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** `false` entries are skipped, so an action can be written as `isAllowed && { … }`. */
  actions: readonly (SheetAction | false)[];
}

/** Closes itself before it runs the chosen action. */
export function ActionSheet({ isOpen, onClose, title, subtitle, actions }: ActionSheetProps) {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title={title} subtitle={subtitle}>
        <RowGroup>
          {actions
            .filter((action) => action !== false)
            .map(({ destructive, onPress, ...rowProps }, index) => (
              <MenuRow
                key={index}
                {...rowProps}
                tone={destructive ? 'error' : 'default'}
                hasChevron={false}
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ))}
        </RowGroup>
      </SheetContent>
    </BottomSheet>
  );
}
