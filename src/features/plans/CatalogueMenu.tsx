import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { ActionSheet, useConfirm, useSnackbar, type SheetAction } from '../../components';
import {
  canReadCollection,
  isUsedByMembership,
  type Mutation,
  type Plan,
  type Shift,
} from '../../domain';
import { useLibrary, useMember } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';

export type CatalogueItem = { kind: 'plan'; record: Plan } | { kind: 'shift'; record: Shift };

function buildArchiveMutation({ kind, record }: CatalogueItem, isArchived: boolean): Mutation {
  const changes = { isArchived };
  return kind === 'plan'
    ? { type: 'editPlan', input: { planId: record.id, changes } }
    : { type: 'editShift', input: { shiftId: record.id, changes } };
}

function buildDeleteMutation({ kind, record }: CatalogueItem): Mutation {
  return kind === 'plan'
    ? { type: 'deletePlan', input: { planId: record.id } }
    : { type: 'deleteShift', input: { shiftId: record.id } };
}

interface CatalogueMenuProps {
  item: CatalogueItem | null;
  onClose: () => void;
  onEdit: (item: CatalogueItem) => void;
}

/** The actions on one plan or shift. */
export function CatalogueMenu({ item, onClose, onEdit }: CatalogueMenuProps) {
  const { view } = useLibrary();
  const member = useMember();
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();

  async function saveArchived(target: CatalogueItem, isArchived: boolean) {
    const result = await saveMutation(buildArchiveMutation(target, isArchived));
    if (!result.isAccepted) return showSnackbar(result.message);
    showSnackbar({
      message: `${target.record.name} ${isArchived ? 'archived' : 'restored'}`,
      actions: isArchived ? [{ label: 'Undo', onPress: () => saveArchived(target, false) }] : [],
    });
  }

  async function deleteItem(target: CatalogueItem) {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${target.record.name}?`,
      message: `No student has used this ${target.kind}. Deleting it cannot be undone.`,
      confirmLabel: `Delete ${target.kind}`,
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await saveMutation(buildDeleteMutation(target));
    showSnackbar(result.isAccepted ? `${target.record.name} deleted` : result.message);
  }

  function listActions(target: CatalogueItem): (SheetAction | false)[] {
    const { kind, record } = target;
    // Without the memberships, the phone cannot tell whether the record was ever used.
    const canDelete =
      canReadCollection(member, 'memberships') && !isUsedByMembership(view, record.id);
    return [
      { label: `Edit ${kind}`, icon: Pencil, onPress: () => onEdit(target) },
      record.isArchived
        ? {
            label: 'Restore',
            description: 'Offer it to students again.',
            icon: ArchiveRestore,
            onPress: () => saveArchived(target, false),
          }
        : {
            label: 'Archive',
            description: 'Stop offering it. Current students keep it until their membership ends.',
            icon: Archive,
            onPress: () => saveArchived(target, true),
          },
      canDelete && {
        label: 'Delete',
        icon: Trash2,
        destructive: true,
        onPress: () => deleteItem(target),
      },
    ];
  }

  return (
    <ActionSheet
      isOpen={item !== null}
      onClose={onClose}
      title={item?.record.name ?? ''}
      actions={item ? listActions(item) : []}
    />
  );
}
