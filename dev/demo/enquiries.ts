import { randomUUID } from 'node:crypto';

import { addDaysToDate, type Plan } from '../../src/domain';
import type { EnquiryFields } from '../../src/domain/enquiries';
import type { DemoLibrary } from './DemoLibrary';

/** An enquiry in each state. The admitted one sits on S117, and the trial on S118. */
export function scheduleEnquiries(library: DemoLibrary, shiftPlan: Plan): void {
  const getDate = (daysAgo: number) => addDaysToDate(library.today, -daysAgo);
  const [morningId = '', , eveningId = ''] = Object.keys(shiftPlan.shiftPricesPaise);
  let enquiryCount = 0;

  function addEnquiry(name: string, daysAgo: number, fields: Partial<EnquiryFields> = {}) {
    enquiryCount += 1;
    const mobile = String(9_123_600_000 + enquiryCount);
    const defaults = { name, mobile, shiftIds: [morningId], note: '', callBackOn: null };
    const input = { id: randomUUID(), ...defaults, ...fields };
    library.scheduleMutation(getDate(daysAgo), { type: 'addEnquiry', input });
    return { enquiryId: input.id, name, mobile };
  }

  addEnquiry('Komal Rathore', 6, { note: 'Wants a seat away from the door.' });
  addEnquiry('पूजा यादव', 4);
  addEnquiry('Faiz Ahmed', 3, { shiftIds: [], callBackOn: library.today });

  const { enquiryId } = addEnquiry('Nisha Saini', 5, { shiftIds: [eveningId] });
  const trial = {
    seatId: library.getSeatId('S118'),
    startDate: getDate(2),
    endDate: library.today,
  };
  library.scheduleMutation(getDate(2), {
    type: 'setEnquiryTrial',
    input: { enquiryId, trial, expectedTrial: null },
  });

  library.scheduleMutation(getDate(7), {
    type: 'closeEnquiry',
    input: { enquiryId: addEnquiry('Lokesh Meena', 12).enquiryId, expectedStatus: 'waiting' },
  });

  const { name, mobile } = addEnquiry('Bhavna Gaur', 15);
  library.admitStudent(
    {
      plan: shiftPlan,
      seatLabel: 'S117',
      shiftId: morningId,
      startDate: getDate(11),
      paidShare: 1,
    },
    { name, mobile },
  );
}
