import type { ReactNode } from 'react';

import { Avatar, ListRow, PendingSyncBadge, Text, useIsNarrowWindow } from '../../components';
import { isPendingSync } from '../../domain';
import type { EnquirySummary } from '../../domain/enquiries';
import { useLibrary } from '../../hooks/useLibrary';
import { describeEnquiry, getEnquiryName, listEnquiryAlerts } from './enquiryText';

interface EnquiryRowProps {
  summary: EnquirySummary;
  isShiftShown?: boolean;
  avatarSize?: number;
  actions?: ReactNode;
  onPress: () => void;
}

export function EnquiryRow({
  summary,
  isShiftShown,
  avatarSize,
  actions,
  onPress,
}: EnquiryRowProps) {
  const { view, today } = useLibrary();
  const isNarrow = useIsNarrowWindow();
  const { enquiry } = summary;
  const name = getEnquiryName(enquiry);
  const alerts = listEnquiryAlerts(view, today, summary);
  const isPending = isPendingSync(enquiry);
  return (
    <ListRow
      title={name}
      titleVariant="rowTitle"
      subtitle={describeEnquiry(view, today, summary, isShiftShown)}
      leading={isNarrow ? undefined : <Avatar id={enquiry.id} name={name} size={avatarSize} />}
      actions={actions}
      onPress={onPress}
    >
      {(alerts.length > 0 || isPending) && (
        <>
          {alerts.map(({ text, tone }) => (
            <Text key={text} variant="secondaryStrong" tone={tone}>
              {text}
            </Text>
          ))}
          {isPending && <PendingSyncBadge />}
        </>
      )}
    </ListRow>
  );
}
