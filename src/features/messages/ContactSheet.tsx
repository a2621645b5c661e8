import Phone from 'lucide-react-native/icons/phone';
import { useEffect, useEffectEvent } from 'react';

import { BottomSheet, ListRow, RowGroup, SheetContent, StudentAvatar } from '../../components';
import { formatMobile, getStudentSummary, type Student } from '../../domain';
import { closeStudentSheets, useStudentSheets } from '../../hooks/studentSheets';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { useOpenDialer, useRecordContact } from './useContactActions';
import { WhatsAppChooser } from './WhatsAppChooser';

/** Mounted once the library has loaded, and opened with `openContactSheet`. */
export function ContactSheet() {
  const request = useStudentSheets((state) => state.contactRequest);
  const student = useLibraryQuery(getStudentSummary, request?.studentId ?? '')?.student;
  const openDialer = useOpenDialer();
  const recordContact = useRecordContact();
  const mobile = student?.mobile ?? '';
  const isDirectCall = request?.channel === 'call' && student?.altMobile === '';
  const hasChoice = mobile !== '' && !isDirectCall;

  async function callStudent(calledMobile: string) {
    closeStudentSheets();
    if (student && calledMobile !== '' && (await openDialer(calledMobile)))
      await recordContact(student.id, 'call');
  }

  // A call to the only number needs no sheet, and a deleted or erased student has no number.
  const callOnlyNumber = useEffectEvent(() => callStudent(mobile));
  useEffect(() => {
    if (request && !hasChoice) void callOnlyNumber();
  }, [request, hasChoice]);

  return (
    <BottomSheet isOpen={hasChoice} onClose={closeStudentSheets}>
      {student && request?.channel === 'call' && (
        <CallChooser student={student} onChoose={callStudent} />
      )}
      {student && request?.channel === 'whatsapp' && (
        <WhatsAppChooser
          student={student}
          purpose={request.purpose}
          onOpened={closeStudentSheets}
        />
      )}
    </BottomSheet>
  );
}

interface CallChooserProps {
  student: Student;
  onChoose: (mobile: string) => void;
}

function CallChooser({ student, onChoose }: CallChooserProps) {
  function renderNumber(mobile: string, label: string) {
    return (
      <ListRow
        icon={Phone}
        title={formatMobile(mobile)}
        subtitle={label}
        onPress={() => onChoose(mobile)}
      />
    );
  }

  return (
    <SheetContent
      title={student.name}
      subtitle={t('messages:chooseNumber')}
      leading={<StudentAvatar student={student} />}
    >
      <RowGroup>
        {renderNumber(student.mobile, t('messages:mobile'))}
        {renderNumber(student.altMobile, t('messages:altMobile'))}
      </RowGroup>
    </SheetContent>
  );
}
