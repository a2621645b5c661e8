import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Button,
  Footer,
  Header,
  IconButton,
  NotFoundState,
  Panel,
  Screen,
  SyncBanner,
  Text,
  useSnackbar,
} from '../../components';
import { formatRupees, joinDetails } from '../../domain';
import { getClosingDetail, type ClosingDetail } from '../../domain/closings';
import { useFormSave } from '../../hooks/useFormSave';
import { useAccess, useLibrary, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { formatInstant, getStaffName, t } from '../../i18n';
import { spacing } from '../../theme';
import { AmountLines, CashlessPanel, CashPanel, EntryList } from './cashPanels';
import { ChangedEntriesPanel } from './ChangedEntriesPanel';
import { ClosingBadges } from './ClosingBadges';
import { listCountLines } from './closingText';
import { HandoverForm } from './HandoverForm';
import { useShareClosing } from './useShareClosing';

export function ClosingScreen({ closingId }: { closingId: string }) {
  const member = useMember();
  const detail = useLibraryQuery(getClosingDetail, { closingId, member });
  if (detail) return <ClosingDetailScreen detail={detail} />;
  return (
    <Screen header={<Header title={t('closings:detail.title')} hasBackButton />}>
      <SyncBanner />
      <NotFoundState title={t('closings:detail.notFound')} />
    </Screen>
  );
}

function ClosingDetailScreen({ detail }: { detail: ClosingDetail }) {
  const { closing } = detail;
  const { confirmation, handedOverPaise } = closing;
  const { library, today } = useLibrary();
  const showSnackbar = useSnackbar();
  const shareClosing = useShareClosing();
  const { saveForm, saveError } = useFormSave();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOwner = useAccess('owner');
  const isConfirmable = isOwner && detail.isAwaitingConfirmation;
  const name = getStaffName(library, closing.closedBy);
  const receivedLines = confirmation
    ? [{ label: t('closings:handover.received'), value: formatRupees(confirmation.receivedPaise) }]
    : [];

  async function saveHandover(receivedPaise: number | null) {
    const expectedReceivedPaise = confirmation?.receivedPaise ?? null;
    const input = { closingId: closing.id, expectedReceivedPaise, receivedPaise };
    if (!(await saveForm({ type: 'confirmHandover', input }))) return;
    setIsSheetOpen(false);
    if (receivedPaise === null) return;
    showSnackbar(t('closings:handover.confirmed', { amount: formatRupees(receivedPaise), name }));
  }

  const shareAction = {
    icon: MessageCircle,
    label: t('closings:share'),
    onPress: () => shareClosing(closing),
  };
  return (
    <Screen
      header={
        <Header
          title={t('closings:detail.title')}
          subtitle={joinDetails([name, formatInstant(closing.closedAtMs, today)])}
          hasBackButton
          actions={isConfirmable && <IconButton variant="header" {...shareAction} />}
        />
      }
      footer={
        <Footer error={isSheetOpen ? null : saveError}>
          {isConfirmable ? (
            <Button
              key="confirm"
              variant="accent"
              label={t('closings:handover.confirm', { amount: formatRupees(handedOverPaise) })}
              onPress={() => saveHandover(handedOverPaise)}
            />
          ) : (
            <Button key="share" variant="accent" {...shareAction} />
          )}
        </Footer>
      }
    >
      <SyncBanner />
      <CashPanel figures={closing} />
      <Panel testID="count-panel" label={t('closings:detail.count')}>
        <AmountLines lines={[...listCountLines(library, closing), ...receivedLines]} />
        <View style={styles.badges}>
          <ClosingBadges detail={detail} />
        </View>
        {closing.note !== '' && <Text tone="secondary">{closing.note}</Text>}
        {isOwner && (isConfirmable || confirmation) && (
          <Button
            compact
            variant="outline"
            label={t('closings:handover.other')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Panel>
      <ChangedEntriesPanel entries={detail.changedEntries} />
      <CashlessPanel contents={closing} />
      <EntryList entries={detail.entries} />
      <BottomSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <HandoverForm closing={closing} error={saveError} onSave={saveHandover} />
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
