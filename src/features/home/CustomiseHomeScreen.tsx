import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Pressable, View } from 'react-native';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';

import {
  Button,
  Footer,
  Header,
  Icon,
  IconButton,
  navigateBack,
  Screen,
  SwitchRow,
  useSnackbar,
} from '../../components';
import { t } from '../../i18n';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { DEFAULT_CARDS, type CardPreference } from './dashboardCards';
import { useDashboardCards } from './useDashboardCards';

interface CardRowProps {
  card: CardPreference;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (isVisible: boolean) => void;
  onMove: (offset: 1 | -1) => void;
}

function CardRow({ card, isFirst, isLast, onToggle, onMove }: CardRowProps) {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const title = t(`home:card.${card.key}.title`);
  return (
    <View style={styles.row}>
      {/* Screen readers cannot drag, so they use the two arrow buttons. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag-${card.key}`}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon icon={GripVertical} tone="secondary" />
      </Pressable>
      <View style={styles.switchArea}>
        <SwitchRow
          label={title}
          description={t(`home:card.${card.key}.description`)}
          value={card.isVisible}
          onChange={onToggle}
        />
      </View>
      <View>
        <IconButton
          icon={ChevronUp}
          label={t('home:customise.moveUp', { card: title })}
          disabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('home:customise.moveDown', { card: title })}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
      </View>
    </View>
  );
}

export function CustomiseHomeScreen() {
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const { cards, saveCards } = useDashboardCards();

  function resetCards() {
    saveCards(DEFAULT_CARDS);
    showSnackbar({
      message: t('home:customise.wasReset'),
      actions: [{ label: t('home:customise.undo'), onPress: () => saveCards(cards) }],
    });
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header
          title={t('home:customise.title')}
          subtitle={t('home:customise.subtitle')}
          hasBackButton
        />
      }
      footer={
        <Footer>
          <Button
            variant="outline"
            icon={RotateCcw}
            label={t('home:customise.reset')}
            onPress={resetCards}
          />
          <Button variant="accent" label={t('common:done')} onPress={navigateBack} />
        </Footer>
      }
    >
      <ReorderableList
        data={cards}
        keyExtractor={(card) => card.key}
        contentContainerStyle={styles.list}
        onReorder={({ from, to }) => saveCards(reorderItems(cards, from, to))}
        renderItem={({ item, index }) => (
          <CardRow
            card={item}
            isFirst={index === 0}
            isLast={index === cards.length - 1}
            onToggle={(isVisible) =>
              saveCards(cards.map((card) => (card === item ? { ...card, isVisible } : card)))
            }
            onMove={(offset) => saveCards(reorderItems(cards, index, index + offset))}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { padding: spacing.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 2,
    borderColor: colors.outline,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  switchArea: { flex: 1, marginRight: spacing.xs },
}));
