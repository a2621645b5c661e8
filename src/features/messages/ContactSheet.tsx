import Phone from 'lucide-react-native/icons/phone';
import { useEffect } from 'react';

import { BottomSheet, ListRow, RowGroup, SheetContent, StudentAvatar } from '../../components';
import { formatMobile, type Student } from '../../domain';
import { closeStudentSheets, useStudentSheets } from '../../hooks/studentSheets';
import { useLibrary } from '../../hooks/useLibrary';
import { useOpenDialer } from './useContactActions';
import { WhatsAppChooser } from './WhatsAppChooser';

/** Mounted once the library has loaded, and opened with `openContactSheet`. */
export function ContactSheet() {
  const request = useStudentSheets((state) => state.contactRequest);
  const student = useLibrary().view.getRecord('students', request?.studentId);
  const openDialer = useOpenDialer();
  const mobile = student?.mobile ?? '';
  const isDirectCall = request?.channel === 'call' && student?.altMobile === '';
  const hasChoice = mobile !== '' && !isDirectCall;

  // A call to the only number needs no sheet, and a deleted or erased student has no number.
  useEffect(() => {
    if (!request || hasChoice) return;
    closeStudentSheets();
    if (mobile !== '') void openDialer(mobile);
  }, [request, hasChoice, mobile, openDialer]);

  return (
    <BottomSheet isOpen={hasChoice} onClose={closeStudentSheets}>
      {student && request?.channel === 'call' && <CallChooser student={student} />}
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

function CallChooser({ student }: { student: Student }) {
  const openDialer = useOpenDialer();

  function renderNumber(mobile: string, label: string) {
    return (
      <ListRow
        icon={Phone}
        title={formatMobile(mobile)}
        subtitle={label}
        onPress={() => {
          closeStudentSheets();
          void openDialer(mobile);
        }}
      />
    );
  }

  return (
    <SheetContent
      title={student.name}
      subtitle="Choose a number to call"
      leading={<StudentAvatar student={student} />}
    >
      <RowGroup>
        {renderNumber(student.mobile, 'Mobile')}
        {renderNumber(student.altMobile, 'Alternate mobile')}
      </RowGroup>
    </SheetContent>
  );
}
