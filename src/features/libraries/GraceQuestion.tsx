import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import { Icon, ListRow, OptionSheet, useSnackbar } from '../../components';
import { useLibrary } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { formatDuration, t } from '../../i18n';

const COMMON_GRACE_DAYS = [0, 2, 3, 5, 7, 10];

function describeGrace(graceDays: number): string {
  if (graceDays === 0) return t('libraries:grace.none');
  return formatDuration({ unitCount: graceDays, durationUnit: 'day' });
}

/** The set-up guide's row for `graceDays`. */
export function GraceQuestion() {
  const { graceDays } = useLibrary().view.library;
  const saveMutation = useSaveMutation();
  const showSnackbar = useSnackbar();
  const [isOpen, setIsOpen] = useState(false);

  async function saveGraceDays(dayCount: number) {
    if (dayCount === graceDays) return;
    const input = { changes: { graceDays: dayCount }, expectedFields: { graceDays } };
    const result = await saveMutation({ type: 'editLibrary', input });
    if (!result.isAccepted) showSnackbar(result.message);
  }

  return (
    <>
      <ListRow
        icon={CalendarClock}
        title={t('libraries:grace.question')}
        subtitle={describeGrace(graceDays)}
        trailing={<Icon icon={ChevronRight} tone="secondary" size={18} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('libraries:grace.question')}
        subtitle={t('libraries:profile.graceDaysHint')}
        options={COMMON_GRACE_DAYS.map((dayCount) => ({
          value: String(dayCount),
          label: describeGrace(dayCount),
        }))}
        value={String(graceDays)}
        onChange={(value) => saveGraceDays(Number(value))}
      />
    </>
  );
}
