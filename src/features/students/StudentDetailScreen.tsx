import { router } from 'expo-router';
import { Fragment, useState } from 'react';

import {
  Banner,
  Button,
  Columns,
  DetailRow,
  Footer,
  Panel,
  RecordNotFoundScreen,
  Screen,
  StatTile,
  SyncBanner,
  Text,
} from '../../components';
import { formatMobile, formatRupees, getStudentDetail, type Student } from '../../domain';
import { openCollectSheet } from '../../hooks/studentSheets';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { describeReminder } from '../messages/describeReminder';
import { MembershipPanel } from './MembershipPanel';
import { StudentHeader } from './StudentHeader';
import { StudentHistory } from './StudentHistory';
import { StudentMenu } from './StudentMenu';

export function StudentDetailScreen({ studentId }: { studentId: string }) {
  const { today } = useLibrary();
  const detail = useLibraryQuery(getStudentDetail, studentId);
  const canEdit = useAccess('students');
  const hasFeeAccess = useAccess('fees');
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!detail) {
    return <RecordNotFoundScreen title="Student" recordName="Student" />;
  }

  const { student, status, duePaise } = detail.summary;
  const canCollect = hasFeeAccess && duePaise > 0;
  const canEnrol = canEdit && !student.isErased;
  const footer = (canCollect || canEnrol) && (
    <Footer>
      {canCollect && (
        <Button
          variant={canEnrol ? 'outline' : 'accent'}
          label={`Collect ${formatRupees(duePaise)}`}
          onPress={() => openCollectSheet({ studentId })}
        />
      )}
      {canEnrol && status === 'left' && (
        <Button
          variant="accent"
          label="Rejoin"
          onPress={() => router.push(`/student/${studentId}/rejoin`)}
        />
      )}
      {canEnrol && status !== 'left' && (
        <Button
          variant="accent"
          label="Renew"
          onPress={() => router.push(`/student/${studentId}/renew`)}
        />
      )}
    </Footer>
  );

  return (
    <Screen
      header={
        <StudentHeader
          student={student}
          canEdit={canEdit}
          onMenuPress={() => setIsMenuOpen(true)}
        />
      }
      footer={footer}
    >
      <SyncBanner />
      {student.isErased && <Banner message="This student’s personal details were erased." />}
      <MembershipPanel detail={detail} today={today} />
      {hasFeeAccess && <AmountTiles paidPaise={detail.paidPaise} duePaise={duePaise} />}
      <ContactPanel student={student} />
      <StudentHistory history={detail.history} today={today} hasFeeAccess={hasFeeAccess} />
      {canEdit && (
        <StudentMenu detail={detail} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}

/** A longer amount does not fit in half the width of a 320 dp screen. */
const MAX_COLUMN_AMOUNT_LENGTH = 8;

function AmountTiles({ paidPaise, duePaise }: { paidPaise: number; duePaise: number }) {
  const paidText = formatRupees(paidPaise);
  const dueText = formatRupees(duePaise);
  const Layout =
    Math.max(paidText.length, dueText.length) > MAX_COLUMN_AMOUNT_LENGTH ? Fragment : Columns;
  return (
    <Layout>
      <StatTile label="Paid" value={paidText} />
      <StatTile label="Due" value={dueText} tone={duePaise > 0 ? 'error' : 'default'} />
    </Layout>
  );
}

function ContactPanel({ student: { altMobile, address, lastReminder } }: { student: Student }) {
  const { library, today } = useLibrary();
  if (!altMobile && !address && !lastReminder) return null;
  return (
    <Panel label="Contact">
      {altMobile !== '' && <DetailRow label="Alternate mobile" value={formatMobile(altMobile)} />}
      {address !== '' && <DetailRow label="Address" value={address} />}
      {lastReminder && (
        <Text variant="secondary">{describeReminder(lastReminder, library, today)}</Text>
      )}
    </Panel>
  );
}
