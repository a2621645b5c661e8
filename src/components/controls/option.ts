import type { IconComponent } from '../primitives/Icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, shown in sheets only. */
  description?: string;
  icon?: IconComponent;
}
