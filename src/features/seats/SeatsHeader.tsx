import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { Dispatch, ReactNode } from 'react';

import { Header, IconButton } from '../../components';
import { useAccount, usePreferences } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { SeatsAction } from './seatsState';

interface SeatsHeaderProps {
  isExchanging: boolean;
  dispatch: Dispatch<SeatsAction>;
  children: ReactNode;
}

export function SeatsHeader({ isExchanging, dispatch, children }: SeatsHeaderProps) {
  const { preferences } = useAccount();
  const isGrid = usePreferences((state) => state.seatLayout === 'grid');
  const actions = isExchanging ? (
    <IconButton
      variant="header"
      icon={X}
      label={t('seats:exchange.leave')}
      onPress={() => dispatch({ type: 'endExchange' })}
    />
  ) : (
    <>
      <IconButton
        variant="header"
        icon={Plus}
        label={t('seats:add.title')}
        onPress={() => dispatch({ type: 'openSheet', sheet: { kind: 'addSeats' } })}
      />
      <IconButton
        variant="header"
        icon={ArrowLeftRight}
        label={t('seats:exchange.start')}
        onPress={() => dispatch({ type: 'startExchange', first: null })}
      />
      <IconButton
        variant="header"
        icon={isGrid ? List : LayoutGrid}
        label={isGrid ? t('seats:showList') : t('seats:showGrid')}
        onPress={() => preferences.setSeatLayout(isGrid ? 'list' : 'grid')}
      />
    </>
  );
  return (
    <Header title={isExchanging ? t('seats:exchange.title') : t('seats:title')} actions={actions}>
      {children}
    </Header>
  );
}
