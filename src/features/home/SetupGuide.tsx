import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Table from 'lucide-react-native/icons/table';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { Icon, IconTile, ListRow, Panel, RowGroup } from '../../components';
import { getSetupProgress } from '../../domain';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { GraceQuestion } from '../libraries/GraceQuestion';

/** Leads the owner of a library without students to a first plan and a first student. */
export function SetupGuide() {
  const { hasPlan, hasStudent } = useLibraryQuery(getSetupProgress);
  const isOwner = useAccess('owner');
  if (!isOwner || hasStudent) return null;

  const chevron = <Icon icon={ChevronRight} tone="secondary" size={18} />;
  return (
    <Panel label={t('home:setup.title')} trailing={t('home:setup.step', { step: hasPlan ? 2 : 1 })}>
      <RowGroup>
        <ListRow
          leading={
            hasPlan ? (
              <IconTile icon={Check} tone="success" />
            ) : (
              <IconTile icon={Clock} tone="warning" />
            )
          }
          title={hasPlan ? t('home:setup.planReady') : t('home:setup.createPlan')}
          subtitle={hasPlan ? t('home:setup.planReadyHint') : t('home:setup.createPlanHint')}
          trailing={chevron}
          onPress={() => router.push('/plans')}
        />
        <GraceQuestion />
        <ListRow
          leading={<IconTile icon={UserPlus} tone={hasPlan ? 'warning' : 'neutral'} />}
          title={t('home:setup.admit')}
          subtitle={t('home:setup.admitHint')}
          trailing={chevron}
          onPress={() => router.push('/student/new')}
        />
        <ListRow
          icon={Table}
          title={t('home:setup.import')}
          subtitle={t('home:setup.importHint')}
          trailing={chevron}
          onPress={() => router.push('/import')}
        />
      </RowGroup>
    </Panel>
  );
}
