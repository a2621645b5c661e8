import Armchair from 'lucide-react-native/icons/armchair';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';

import type { IconComponent } from '../../components';
import { isMutationType, MUTATIONS } from '../../domain';

/** The icon of the part of the app that a mutation belongs to. */
export function getMutationIcon(type: string): IconComponent {
  switch (isMutationType(type) && MUTATIONS[type].permission) {
    case 'students':
      return User;
    case 'fees':
      return IndianRupee;
    case 'expenses':
      return Wallet;
    case 'seats':
      return Armchair;
    default:
      return Pencil;
  }
}
