import { getAttribution } from '../mutations/attribution';
import {
  deleteRecord,
  updateRecord,
  type Accepted,
  type MutationContext,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import type { RecordChange } from '../records';
import { changeOpenCount, hasUsedEnquiries } from './openCount';
import { isEnquiryOpen, type Enquiry } from './records';

interface AdmittedStudent {
  studentId: string;
  mobile: string;
  /** The enquiry that the form was opened from. Its mobile number may have been corrected there. */
  enquiryId?: string;
}

async function listSourceEnquiries(
  recordReader: RecordReader,
  { mobile, enquiryId }: AdmittedStudent,
): Promise<Enquiry[]> {
  if (!hasUsedEnquiries(recordReader.library)) return [];
  const [namedEnquiry, sameMobileEnquiries] = await Promise.all([
    enquiryId ? recordReader.getRecord('enquiries', enquiryId) : null,
    recordReader.listEnquiriesByMobile(mobile),
  ]);
  const otherEnquiries = sameMobileEnquiries.filter(({ id }) => id !== enquiryId);
  return [...otherEnquiries, ...(namedEnquiry ? [namedEnquiry] : [])].filter(
    ({ studentId }) => studentId === null,
  );
}

/**
 * Adds to an admission or rejoin the closing of the enquiries that it came from. An admission
 * carries money, so a deleted or already admitted enquiry never refuses it.
 */
export async function addEnquiryAdmission(
  recordReader: RecordReader,
  admission: Accepted,
  student: AdmittedStudent,
  mutationContext: MutationContext,
): Promise<Accepted> {
  const enquiries = await listSourceEnquiries(recordReader, student);
  const enquiryChanges = enquiries.map((enquiry) =>
    updateRecord('enquiries', enquiry, {
      studentId: student.studentId,
      closedOn: mutationContext.today,
      lastChange: getAttribution(mutationContext),
    }),
  );
  const openCount = enquiries.filter(isEnquiryOpen).length;
  return {
    ...admission,
    changes: [...admission.changes, ...enquiryChanges],
    libraryChanges: {
      ...admission.libraryChanges,
      ...changeOpenCount(recordReader.library, -openCount),
    },
  };
}

/** For the deletion of a student. */
export async function listEnquiryDeletions(
  recordReader: RecordReader,
  studentId: string,
): Promise<RecordChange[]> {
  if (!hasUsedEnquiries(recordReader.library)) return [];
  const enquiries = await recordReader.listStudentRecords('enquiries', studentId);
  return enquiries.map(({ id }) => deleteRecord('enquiries', id));
}
