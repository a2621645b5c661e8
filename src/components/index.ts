export { Button, type ButtonAction } from './controls/Button';
export { Chip } from './controls/Chip';
export { ChipGroup, ChipRow } from './controls/ChipGroup';
export { FilterChip } from './controls/FilterChip';
export { IconButton } from './controls/IconButton';
export type { Option } from './controls/option';
export { PeriodStepper } from './controls/PeriodStepper';
export { SearchField } from './controls/SearchField';
export { SwitchRow } from './controls/SwitchRow';
export { TabStrip } from './controls/TabStrip';

export { AlertLink } from './display/AlertLink';
export { AppMark } from './display/AppMark';
export { Avatar } from './display/Avatar';
export { Badge, PendingSyncBadge } from './display/Badge';
export { Banner } from './display/Banner';
export { Bar, BarRow } from './display/BarRow';
export { DetailRow } from './display/DetailRow';
export { Figure, StatTile } from './display/Figure';
export { IconTile, ListRow } from './display/ListRow';
export { MenuRow } from './display/MenuRow';
export { Panel } from './display/Panel';
export { PanelLink } from './display/PanelLink';
export { ProgressBar } from './display/ProgressBar';
export { RowGroup } from './display/RowGroup';
export { SectionLabel } from './display/SectionLabel';
export type { StatusTone } from './display/statusColors';
export { StudentAvatar } from './display/StudentAvatar';
export { StudentListRow } from './display/StudentListRow';

export { DateField, TimeField } from './forms/DateField';
export { FieldMessage } from './forms/FieldMessage';
export { FormChipGroup, FormDateField, FormSwitchRow, FormTimeField } from './forms/formControls';
export { FormField } from './forms/FormField';
export { FormAmountField, FormTextField } from './forms/FormTextField';
export { ScrollToFieldContext } from './forms/scrollToField';
export { SelectField } from './forms/SelectField';
export { TextField, type TextFieldProps } from './forms/TextField';

export { Footer } from './layout/Footer';
export { FormScreen } from './layout/FormScreen';
export { Header } from './layout/Header';
export { navigateBack } from '../hooks/navigateBack';
export { Screen, bodyContentStyle } from './layout/Screen';
export { ScreenList } from './layout/ScreenList';
export { TabBar } from './layout/TabBar';
export { useIsNarrowWindow } from './layout/useIsNarrowWindow';

export { ActionSheet, type SheetAction } from './overlays/ActionSheet';
export { BottomSheet } from './overlays/BottomSheet';
export {
  getDiscardConfirmation,
  useConfirm,
  useSnackbar,
  type ConfirmOptions,
  type SnackbarAction,
} from '../hooks/useFeedback';
export { FeedbackProvider } from './overlays/FeedbackProvider';
export { OptionList, OptionSheet } from './overlays/OptionSheet';
export { SheetContent } from './overlays/SheetContent';
export { useAndroidBack } from './overlays/useAndroidBack';

export { Columns } from './primitives/Columns';
export { Divider } from './primitives/Divider';
export { DoubleTapShield } from './primitives/DoubleTapShield';
export { Icon, type IconComponent } from './primitives/Icon';
export { Pressable } from './primitives/Pressable';
export { Text } from './primitives/Text';

export { CorrectionBanner } from './states/CorrectionBanner';
export { EmptyState } from './states/EmptyState';
export { Illustration } from './states/Illustration';
export { RecordNotFoundScreen } from './states/RecordNotFoundScreen';
export { Skeleton } from './states/Skeleton';
export { ErrorState, NoMatchesState, NotFoundState } from './states/stateMessages';
export { LibraryGate, LibraryLoadingState } from './states/LibraryGate';
export { SyncBanner } from './states/SyncBanner';
export { useFloatingButton } from './overlays/snackbarClearance';
