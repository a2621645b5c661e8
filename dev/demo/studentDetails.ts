import type { OptionalDetails } from '../../src/domain';

const EXAMS = ['UPSC', 'SSC CGL', 'NEET', 'UPSC', 'Bank PO', 'RAS', 'Railways'];
const GUARDIAN_NAMES = ['Ramesh', 'Sunita', 'Mahendra', 'Anita', 'Om Prakash'];
const NOTES = [
  'Needs a seat near a socket.',
  'Pays after the 5th, when the money comes from home.',
  'Exam in March, and may pause after it.',
];

/** Every second student has an exam, every third a guardian and an ID, and every fifth a note. */
export function getSampleDetails(index: number, name: string): Partial<OptionalDetails> {
  const familyName = name.split(' ').slice(1).join(' ');
  return {
    ...(index % 2 === 0 && { exam: EXAMS[index % EXAMS.length] }),
    ...(index % 3 === 0 && {
      guardianName: `${GUARDIAN_NAMES[index % GUARDIAN_NAMES.length]} ${familyName}`.trim(),
      guardianMobile: String(9_123_500_000 + index),
      idType: 'aadhaar',
      idLastFour: String(1000 + ((index * 37) % 9000)),
    }),
    ...(index % 5 === 0 && { notes: NOTES[index % NOTES.length] }),
  };
}
