import Armchair from 'lucide-react-native/icons/armchair';
import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner, BottomSheet, MenuRow, RowGroup, SectionLabel } from '../../../components';
import { t } from '../../../i18n';
import { replaceChoice, type ImportChoices } from '../../../registers/planning/importChoices';
import type { PlanGroup } from '../../../registers/planning/planGroups';
import type { UnknownGroups } from '../../../registers/planning/setupMutations';
import type { ShiftGroup } from '../../../registers/planning/shiftGroups';
import {
  describePlanTarget,
  describeSeatGroups,
  describeShiftTarget,
  getPlanGroupTitle,
  getShiftGroupTitle,
} from './groupText';
import { PlanChoiceSheet } from './PlanChoiceSheet';
import { SeatChoiceForm } from './SeatChoiceForm';
import { ShiftChoiceForm } from './ShiftChoiceForm';

/** More distinct shifts or plans than this means that a column is mapped wrongly. */
const MAX_LISTED_GROUP_COUNT = 30;

interface UnknownSectionProps {
  groups: UnknownGroups;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

/** The seats, shifts and plans that the library does not know, each to be created or mapped. */
export function UnknownSection({
  groups: { seats, shifts, plans },
  choices,
  onChange,
}: UnknownSectionProps) {
  const [isSeatsOpen, setIsSeatsOpen] = useState(false);
  const [openShift, setOpenShift] = useState<ShiftGroup | null>(null);
  const [openPlan, setOpenPlan] = useState<PlanGroup | null>(null);
  if (seats.length + shifts.length + plans.length === 0) return null;

  return (
    <View>
      <SectionLabel>{t('importExport:setup.label')}</SectionLabel>
      {Math.max(shifts.length, plans.length) > MAX_LISTED_GROUP_COUNT && (
        <Banner tone="warning" message={t('importExport:setup.tooMany')} />
      )}
      <RowGroup>
        {seats.length > 0 && (
          <MenuRow
            icon={Armchair}
            label={t('importExport:seats.count', { count: seats.length })}
            description={describeSeatGroups(seats)}
            onPress={() => setIsSeatsOpen(true)}
          />
        )}
        {shifts.slice(0, MAX_LISTED_GROUP_COUNT).map((group) => (
          <MenuRow
            key={group.key}
            icon={Clock}
            label={getShiftGroupTitle(group)}
            description={describeShiftTarget(group)}
            value={t('registers:rowCount', { count: group.rowCount })}
            tone={group.target.kind === 'undecided' ? 'error' : 'default'}
            onPress={() => setOpenShift(group)}
          />
        ))}
        {plans.slice(0, MAX_LISTED_GROUP_COUNT).map((group) => (
          <MenuRow
            key={group.key}
            icon={Tag}
            label={getPlanGroupTitle(group)}
            description={describePlanTarget(group)}
            value={t('registers:rowCount', { count: group.rowCount })}
            tone={group.plan ? 'default' : 'error'}
            onPress={() => setOpenPlan(group)}
          />
        ))}
      </RowGroup>

      <BottomSheet isOpen={isSeatsOpen} onClose={() => setIsSeatsOpen(false)}>
        <SeatChoiceForm
          groups={seats}
          onChoose={(key, seatId) =>
            onChange({ ...choices, seatIdsByKey: replaceChoice(choices.seatIdsByKey, key, seatId) })
          }
        />
      </BottomSheet>
      <BottomSheet isOpen={openShift !== null} onClose={() => setOpenShift(null)}>
        {openShift && (
          <ShiftChoiceForm
            group={openShift}
            onChoose={(choice) => {
              setOpenShift(null);
              onChange({
                ...choices,
                shiftsByKey: replaceChoice(choices.shiftsByKey, openShift.key, choice),
              });
            }}
          />
        )}
      </BottomSheet>
      <PlanChoiceSheet
        group={openPlan}
        onClose={() => setOpenPlan(null)}
        onChoose={(key, planId) =>
          onChange({ ...choices, planIdsByKey: replaceChoice(choices.planIdsByKey, key, planId) })
        }
      />
    </View>
  );
}
