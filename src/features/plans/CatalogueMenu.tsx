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
import { useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { t } from '../../i18n';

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
  const isUsed = useLibraryQuery(isUsedByMembership, item?.record.id ?? null);
  const member = useMember();
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();

  async function saveArchived(target: CatalogueItem, isArchived: boolean) {
    const result = await saveMutation(buildArchiveMutation(target, isArchived));
    if (!result.isAccepted) return showSnackbar(result.message);
    showSnackbar({
      message: t(`plans:${target.kind}.${isArchived ? 'archived' : 'restored'}`, {
        name: target.record.name,
      }),
      actions: isArchived
        ? [{ label: t('plans:undo'), onPress: () => saveArchived(target, false) }]
        : [],
    });
  }

  async function deleteItem(target: CatalogueItem) {
    const { name } = target.record;
    const isConfirmed = await requestConfirmation({
      title: t('plans:deleteTitle', { name }),
      message: t(`plans:${target.kind}.deleteMessage`),
      confirmLabel: t(`plans:${target.kind}.delete`),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await saveMutation(buildDeleteMutation(target));
    showSnackbar(result.isAccepted ? t(`plans:${target.kind}.deleted`, { name }) : result.message);
  }

  function listActions(target: CatalogueItem): (SheetAction | false)[] {
    const { kind, record } = target;
    // Without the memberships, the phone cannot tell whether the record was ever used.
    const canDelete = canReadCollection(member, 'memberships') && !isUsed;
    return [
      { label: t(`plans:${kind}.edit`), icon: Pencil, onPress: () => onEdit(target) },
      record.isArchived
        ? {
            label: t('plans:restore'),
            description: t('plans:restoreHint'),
            icon: ArchiveRestore,
            onPress: () => saveArchived(target, false),
          }
        : {
            label: t('plans:archive'),
            description: t('plans:archiveHint'),
            icon: Archive,
            onPress: () => saveArchived(target, true),
          },
      canDelete && {
        label: t('common:delete'),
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
