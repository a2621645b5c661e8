import {
  getLibraryDocumentPath,
  type ActivityDetails,
  type ActivityEntry,
  type TeamActivityType,
} from '../../../src/domain';
import type { Transaction } from '../database/database';
import type { ServerContext } from '../serverContext';

interface TeamActivity {
  libraryId: string;
  /** Who made the change. */
  userId: string;
  type: TeamActivityType;
  details: Pick<
    ActivityDetails,
    'managerId' | 'managerName' | 'permissions' | 'previousPermissions'
  >;
}

/** Logs a change of the team. It writes, so it must follow the transaction's reads. */
export function writeTeamActivity(
  server: ServerContext,
  transaction: Transaction,
  { libraryId, userId, type, details }: TeamActivity,
): void {
  const id = server.generateId();
  const serverTimeMs = server.getNowMs();
  const entry: ActivityEntry = {
    id,
    mutationId: id,
    type,
    userId,
    localDate: new Date(serverTimeMs).toISOString().slice(0, 10),
    serverTimeMs,
    isAccepted: true,
    sequenceNumber: null,
    rejection: null,
    details,
  };
  transaction.setDocument(getLibraryDocumentPath(libraryId, 'mutations', id), entry);
}
