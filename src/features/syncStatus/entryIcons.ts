import Armchair from 'lucide-react-native/icons/armchair';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import type { IconComponent } from '../../components';
import { isMutationType, isTeamActivityType } from '../../domain';
import { getPresenter } from '../presentations';
import type { EntryIconName } from './presenterTypes';

const ENTRY_ICONS: Record<EntryIconName, IconComponent> = {
  student: User,
  fee: IndianRupee,
  expense: Wallet,
  seat: Armchair,
  setup: Pencil,
};

export function getMutationIcon(type: string): IconComponent {
  if (isTeamActivityType(type)) return Users;
  return ENTRY_ICONS[isMutationType(type) ? getPresenter(type).icon : 'setup'];
}
