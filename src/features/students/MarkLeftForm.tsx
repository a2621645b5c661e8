import { useState } from 'react';

import { Button, OptionList, SheetContent, Text, useSnackbar } from '../../components';
import { formatRupees, type StudentDetail } from '../../domain';
import { useFormSave } from '../../hooks/useFormSave';
import { useAccess } from '../../hooks/useLibrary';

interface MarkLeftFormProps {
  detail: StudentDetail;
  onSaved: () => void;
}

export function MarkLeftForm({ detail: { summary, dues }, onSaved }: MarkLeftFormProps) {
  const { student, seatLabel, duePaise, status } = summary;
  const canWaive = useAccess('fees') && duePaise > 0;
  const showSnackbar = useSnackbar();
  const [dueChoice, setDueChoice] = useState<'keep' | 'waive'>('keep');
  const { saveForm, saveError } = useFormSave();
  const dueText = formatRupees(duePaise);
  const isWaiving = canWaive && dueChoice === 'waive';
  const seatText = status === 'expired' ? '' : `Seat ${seatLabel} becomes free today. `;

  async function handleSave() {
    const isSaved = await saveForm({
      type: 'markStudentLeft',
      input: { studentId: student.id, waivers: isWaiving ? dues : [] },
    });
    if (!isSaved) return;
    onSaved();
    showSnackbar(`${student.name} marked as left${isWaiving ? `, ${dueText} waived` : ''}`);
  }

  return (
    <SheetContent
      title={`Mark ${student.name} as left?`}
      error={saveError}
      footer={
        <Button
          variant="danger"
          label={isWaiving ? `Mark left and waive ${dueText}` : 'Mark left'}
          onPress={handleSave}
        />
      }
    >
      <Text tone="secondary">{seatText}Their history stays, and they can rejoin later.</Text>
      {canWaive && (
        <OptionList
          label="Dues"
          value={dueChoice}
          onChange={setDueChoice}
          options={[
            {
              value: 'keep',
              label: `Keep ${dueText} due`,
              description: 'It stays in your dues and can be collected later.',
            },
            {
              value: 'waive',
              label: `Waive ${dueText}`,
              description: 'It becomes a discount, and nothing is due.',
            },
          ]}
        />
      )}
    </SheetContent>
  );
}
