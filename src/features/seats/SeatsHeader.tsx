import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Grid2x2Plus from 'lucide-react-native/icons/grid-2x2-plus';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState, type Dispatch } from 'react';

import { ActionSheet, Header, IconButton, OptionSheet, SearchField } from '../../components';
import { LIMITS } from '../../domain';
import { listFloors, type Floor } from '../../domain/rooms';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useAccount, usePreferences } from '../../hooks/useSession';
import { t } from '../../i18n';
import { getFloorName, listFloorOptions } from '../../shared/floorPlan/floorNames';
import type { SeatsAction } from './seatsState';

interface SeatsHeaderProps {
  floor: Floor;
  isExchanging: boolean;
  /** `null` while the search field is closed. */
  searchText: string | null;
  dispatch: Dispatch<SeatsAction>;
  onSearchTextChange: (searchText: string | null) => void;
  onFloorChange: (floorId: string) => void;
}

export function SeatsHeader({
  floor,
  isExchanging,
  searchText,
  dispatch,
  onSearchTextChange,
  onFloorChange,
}: SeatsHeaderProps) {
  const { preferences } = useAccount();
  const isGrid = usePreferences((state) => state.seatLayout === 'grid');
  const floors = useLibraryQuery(listFloors);
  const [openSheet, setOpenSheet] = useState<'floors' | 'menu' | null>(null);
  const canChooseFloor = floors.length > 1;
  const roomCount = floors.filter(({ room }) => room).length;
  const isSearchOpen = searchText !== null;

  function getTitle(): string {
    if (canChooseFloor) return getFloorName(floor);
    return isExchanging ? t('seats:exchange.title') : (floor.room?.name ?? t('seats:title'));
  }

  const actions = (
    <>
      <IconButton
        variant="header"
        icon={isSearchOpen ? SearchX : Search}
        label={t(isSearchOpen ? 'floorPlan:closeSearch' : 'floorPlan:openSearch')}
        onPress={() => onSearchTextChange(isSearchOpen ? null : '')}
      />
      <IconButton
        variant="header"
        icon={isExchanging ? X : ArrowLeftRight}
        label={t(isExchanging ? 'seats:exchange.leave' : 'seats:exchange.start')}
        onPress={() =>
          dispatch(isExchanging ? { type: 'endExchange' } : { type: 'startExchange', first: null })
        }
      />
      {!isExchanging && (
        <IconButton
          variant="header"
          icon={EllipsisVertical}
          label={t('floorPlan:moreActions')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
    </>
  );

  return (
    <>
      <Header
        title={getTitle()}
        titlePressLabel={t('rooms:chooseLabel', { room: getTitle() })}
        onTitlePress={canChooseFloor ? () => setOpenSheet('floors') : undefined}
        actions={actions}
      >
        {isSearchOpen && (
          <SearchField
            autoFocus
            label={t('seats:search')}
            placeholder={t('seats:label')}
            value={searchText}
            onChangeText={onSearchTextChange}
          />
        )}
      </Header>
      <OptionSheet
        isOpen={openSheet === 'floors'}
        onClose={() => setOpenSheet(null)}
        title={t('rooms:choose')}
        options={listFloorOptions(floors)}
        value={floor.id}
        onChange={onFloorChange}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={t('seats:title')}
        actions={[
          {
            icon: isGrid ? List : LayoutGrid,
            label: t(isGrid ? 'seats:showList' : 'seats:showGrid'),
            onPress: () => preferences.setSeatLayout(isGrid ? 'list' : 'grid'),
          },
          {
            icon: Plus,
            label: t('seats:add.title'),
            onPress: () => dispatch({ type: 'openSheet', sheet: { kind: 'addSeats' } }),
          },
          floor.room !== null && {
            icon: Pencil,
            label: t('rooms:edit'),
            description: floor.room.name,
            onPress: () => router.push(`/room?roomId=${floor.id}`),
          },
          roomCount < LIMITS.roomCount && {
            icon: Grid2x2Plus,
            label: t('rooms:add'),
            description: t('rooms:addDescription'),
            onPress: () => router.push('/room'),
          },
          { icon: KeyRound, label: t('lockers:title'), onPress: () => router.push('/lockers') },
        ]}
      />
    </>
  );
}
