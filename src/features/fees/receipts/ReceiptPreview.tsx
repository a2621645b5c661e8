import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';

import {
  DetailRow,
  Divider,
  Icon,
  Panel,
  PendingSyncBadge,
  Text,
  useIsNarrowWindow,
} from '../../../components';
import { runInLanguage, t } from '../../../i18n';
import { createThemedStyles, spacing } from '../../../theme';
import { PaymentLine } from '../PaymentLine';
import type { Receipt, ReceiptLine } from './receipt';

const LONG_NAME_LENGTH = 18;

const TONE_ICONS = { success: BadgeCheck, warning: Hourglass, neutral: CircleMinus };

function renderLine({ label, value }: ReceiptLine, index: number) {
  return <DetailRow key={index} label={label} value={value} />;
}

export function ReceiptPreview({ receipt }: { receipt: Receipt }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const { library, outcome, balance, tone } = receipt;
  const [highlightedLine, footerLine] =
    tone === 'warning' ? [balance, outcome] : [outcome, balance];
  const textTone = tone === 'neutral' ? 'default' : tone;
  const { issuedText, voidedLabel } = runInLanguage(library.studentLanguage, () => ({
    issuedText: t('fees:receipt.issued', { date: receipt.issuedDateText }),
    voidedLabel: t('fees:voided'),
  }));

  return (
    <View style={styles.paper}>
      <Panel style={styles.panel}>
        <View style={styles.letterhead}>
          <View style={styles.fill}>
            <Text variant={library.name.length > LONG_NAME_LENGTH ? 'subheading' : 'heading'}>
              {library.name}
            </Text>
            {library.address !== '' && <Text variant="secondary">{library.address}</Text>}
          </View>
          <View style={styles.number}>
            <Text variant="label" align="right">
              {receipt.title}
            </Text>
            <Text variant="amount" align="right">
              {receipt.numberText}
            </Text>
          </View>
        </View>
        <Divider dashed />
        {receipt.details.map(renderLine)}
        <Divider dashed />
        {receipt.charges.map(renderLine)}
        {receipt.payments.length > 0 && <Divider dashed />}
        {receipt.payments.map(({ id, dateText, modeText, amountText, isVoided }) => (
          <PaymentLine
            key={id}
            label={`${dateText} · ${modeText}`}
            amountText={amountText}
            isVoided={isVoided}
            voidedLabel={voidedLabel}
          />
        ))}
        <View style={[styles.highlight, styles[tone]]}>
          <View style={styles.fill}>
            <Text variant="secondaryStrong" tone={textTone}>
              {highlightedLine.label}
            </Text>
            <Text
              variant={isNarrow ? 'subheading' : 'heading'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {highlightedLine.value}
            </Text>
          </View>
          {!isNarrow && <Icon icon={TONE_ICONS[tone]} tone={textTone} size={36} />}
        </View>
        <View style={styles.footer}>
          <Text variant="secondary">{`${footerLine.label} ${footerLine.value}`}</Text>
          <Text variant="secondary">{issuedText}</Text>
        </View>
        {receipt.isPendingSync && <PendingSyncBadge />}
      </Panel>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: { borderTopWidth: 4, borderColor: colors.primary },
  panel: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.gutter },
  letterhead: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  fill: { flex: 1 },
  number: { maxWidth: '40%', paddingTop: spacing.xs },
  highlight: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.xs,
    padding: 14,
  },
  success: { backgroundColor: colors.successContainer },
  neutral: { backgroundColor: colors.surfaceVariant },
  warning: { backgroundColor: colors.warningContainer },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
