import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';

import {
  ActionSheet,
  BottomSheet,
  Button,
  ChipGroup,
  SheetContent,
  Text,
} from '../../../components';
import {
  isReminderPending,
  listAudiences,
  listFollowUps,
  type Audience,
  type StudentSearch,
} from '../../../domain';
import { useAccess, useLibraryQuery } from '../../../hooks/useLibrary';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { NoticeContent } from '../../followUp/NoticeContent';
import { ReminderRun } from '../../followUp/ReminderRun';
import { IdCardsContent } from '../../idCards/IdCardsContent';

type ListTask = 'notice' | 'reminders' | 'idCards';

interface StudentListMenuProps {
  search: StudentSearch;
  hasStudents: boolean;
  isOpen: boolean;
  onClose: () => void;
}

/** What can be done for the students of the list together. */
export function StudentListMenu({ search, hasStudents, isOpen, onClose }: StudentListMenuProps) {
  const [task, setTask] = useState<ListTask | null>(null);
  const closeTask = () => setTask(null);
  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('students:list.title')}
        actions={[
          {
            label: t('enquiries:title'),
            description: t('studentDetails:menu.enquiries'),
            icon: ListOrdered,
            onPress: () => router.push('/enquiries'),
          },
          hasStudents && {
            label: t('studentDetails:menu.notice'),
            description: t('studentDetails:menu.notice.description'),
            icon: Megaphone,
            onPress: () => setTask('notice'),
          },
          hasStudents && {
            label: t('studentDetails:menu.remind'),
            description: t('studentDetails:menu.remind.description'),
            icon: BellRing,
            onPress: () => setTask('reminders'),
          },
          hasStudents && {
            label: t('studentDetails:menu.idCards'),
            description: t('studentDetails:menu.idCards.description'),
            icon: IdCard,
            onPress: () => setTask('idCards'),
          },
          hasStudents && {
            label: t('studentDetails:menu.photos'),
            description: t('studentDetails:menu.photos.description'),
            icon: Images,
            onPress: () => router.push('/photos'),
          },
        ]}
      />
      <BottomSheet isOpen={task !== null} onClose={closeTask}>
        {task === 'reminders' && <ListReminders search={search} onFinished={closeTask} />}
        {(task === 'notice' || task === 'idCards') && (
          <AudienceTask task={task} search={search} onFinished={closeTask} />
        )}
      </BottomSheet>
    </>
  );
}

interface TaskProps {
  search: StudentSearch;
  onFinished: () => void;
}

function ListReminders({ search, onFinished }: TaskProps) {
  const today = useToday();
  const canSeeDues = useAccess('fees');
  const [{ summaries }] = useLibraryQuery(listAudiences, search);
  const listedIds = new Set(summaries.map(({ student }) => student.id));
  const followUps = useLibraryQuery(listFollowUps, canSeeDues).filter(({ summary }) =>
    listedIds.has(summary.student.id),
  );
  const [isEmpty] = useState(
    () => !followUps.some(({ summary }) => isReminderPending(summary.student, today)),
  );
  if (!isEmpty) return <ReminderRun followUps={followUps} onFinished={onFinished} />;
  return (
    <SheetContent
      title={t('studentDetails:menu.remind')}
      footer={<Button label={t('common:done')} onPress={onFinished} />}
    >
      <Text tone="secondary">{t('studentDetails:menu.remind.nobody')}</Text>
    </SheetContent>
  );
}

function AudienceTask({ task, search, onFinished }: TaskProps & { task: 'notice' | 'idCards' }) {
  const audiences = useLibraryQuery(listAudiences, search);
  const [chosenKind, setChosenKind] = useState<Audience['kind']>();
  const audience = audiences.find(({ kind }) => kind === chosenKind) ?? audiences[0];
  const tab = t(`common:studentStatus.${search.status}`);
  const audienceChoice = audiences.length > 1 && (
    <ChipGroup
      label={t('studentDetails:audience.label')}
      options={audiences.map(({ kind, summaries }) => ({
        value: kind,
        label: t(`studentDetails:audience.${kind}`, { tab, studentCount: summaries.length }),
      }))}
      value={audience.kind}
      onChange={setChosenKind}
    />
  );
  if (task === 'idCards')
    return <IdCardsContent summaries={audience.summaries}>{audienceChoice}</IdCardsContent>;
  return (
    <NoticeContent summaries={audience.summaries} onFinished={onFinished}>
      {audienceChoice}
    </NoticeContent>
  );
}
