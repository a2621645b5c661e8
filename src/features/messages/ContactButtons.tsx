import type { Student, TemplatePurpose } from '../../domain';
import { openContactSheet } from '../../hooks/studentSheets';
import { CallAndWhatsAppButtons } from './CallAndWhatsAppButtons';

interface ContactButtonsProps {
  student: Pick<Student, 'id' | 'name' | 'mobile'>;
  /** The kind of template that WhatsApp's chooser lists first. */
  purpose?: TemplatePurpose;
}

/** Renders nothing for a student whose details were erased. */
export function ContactButtons({ student, purpose }: ContactButtonsProps) {
  if (student.mobile === '') return null;
  return (
    <CallAndWhatsAppButtons
      name={student.name}
      onCall={() => openContactSheet({ studentId: student.id, channel: 'call' })}
      onWhatsApp={() => openContactSheet({ studentId: student.id, channel: 'whatsapp', purpose })}
    />
  );
}
