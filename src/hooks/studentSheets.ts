import { create } from 'zustand';

import type { SeatPreset, TemplatePurpose } from '../domain';

export interface CollectRequest {
  studentId: string;
  /** Without an invoice, the payment is spread over the student's open invoices. */
  invoiceId?: string;
  /** A "Not saved" entry whose payment prefills the sheet, and which the new payment replaces. */
  correctedMutationId?: string;
  /** Starts with all of that payment, and keeps what exceeds the dues as an advance. */
  isExcessKept?: boolean;
}

export interface RenewRequest extends SeatPreset {
  studentId: string;
}

export type WaiveRequest = Pick<CollectRequest, 'studentId' | 'invoiceId'>;

export interface ContactRequest {
  studentId: string;
  channel: 'call' | 'whatsapp';
  /** The template to list first. The default follows from the student's status and due. */
  purpose?: TemplatePurpose;
}

interface StudentSheetsState {
  collectRequest: CollectRequest | null;
  contactRequest: ContactRequest | null;
  renewRequest: RenewRequest | null;
  waiveRequest: WaiveRequest | null;
}

const CLOSED_STATE: StudentSheetsState = {
  collectRequest: null,
  contactRequest: null,
  renewRequest: null,
  waiveRequest: null,
};

/**
 * The sheets that any screen, row or snackbar can open. The root navigator renders them, so they
 * outlive the screen that asked.
 */
export const useStudentSheets = create<StudentSheetsState>(() => CLOSED_STATE);

export function openCollectSheet(collectRequest: CollectRequest): void {
  useStudentSheets.setState({ ...CLOSED_STATE, collectRequest });
}

export function openContactSheet(contactRequest: ContactRequest): void {
  useStudentSheets.setState({ ...CLOSED_STATE, contactRequest });
}

export function openRenewSheet(renewRequest: RenewRequest): void {
  useStudentSheets.setState({ ...CLOSED_STATE, renewRequest });
}

export function openWaiveSheet(waiveRequest: WaiveRequest): void {
  useStudentSheets.setState({ ...CLOSED_STATE, waiveRequest });
}

export function closeStudentSheets(): void {
  useStudentSheets.setState(CLOSED_STATE);
}
