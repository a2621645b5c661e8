import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Table from 'lucide-react-native/icons/table';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { Icon, IconTile, ListRow, Panel, RowGroup } from '../../components';
import { listActivePlans } from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';

/** Leads the owner of a library without students to a first plan and a first student. */
export function SetupGuide() {
  const { view } = useLibrary();
  const isOwner = useAccess('owner');
  if (!isOwner || view.listRecords('students').length > 0) return null;

  const hasPlan = listActivePlans(view).length > 0;
  const chevron = <Icon icon={ChevronRight} tone="secondary" size={18} />;
  return (
    <Panel label="Get started" trailing={`Step ${hasPlan ? 2 : 1} of 2`}>
      <RowGroup>
        <ListRow
          leading={
            hasPlan ? (
              <IconTile icon={Check} tone="success" />
            ) : (
              <IconTile icon={Clock} tone="warning" />
            )
          }
          title={hasPlan ? 'Your first plan is ready' : 'Create your first plan'}
          subtitle={
            hasPlan ? 'Add more plans or shifts any time' : 'What you charge, and for how long'
          }
          trailing={chevron}
          onPress={() => router.push('/plans')}
        />
        <ListRow
          leading={<IconTile icon={UserPlus} tone={hasPlan ? 'warning' : 'neutral'} />}
          title="Admit your first student"
          subtitle="A name and a mobile number are enough"
          trailing={chevron}
          onPress={() => router.push('/student/new')}
        />
        <ListRow
          icon={Table}
          title="Or bring in your register"
          subtitle="From an Excel or CSV file"
          trailing={chevron}
          onPress={() => router.push('/import')}
        />
      </RowGroup>
    </Panel>
  );
}
