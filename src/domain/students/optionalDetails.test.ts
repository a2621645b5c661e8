import { buildDeparture, createLibraryFixture } from '../../../test/support/libraryFixture';
import { EMPTY_DETAILS } from './optionalDetails';
import { maskMutationInput } from './privacy/inputMasking';
import { getExpectedStudent } from './studentChanges';

const DETAILS = {
  guardianName: 'Ramesh Sharma',
  guardianMobile: '9414012345',
  exam: 'UPSC',
  notes: 'Needs a socket',
  idType: 'aadhaar',
  idLastFour: '0123',
};

async function createLibrary() {
  const library = await createLibraryFixture();
  const { studentId } = await library.admitStudent();
  const getStudent = () => library.getRecord('students', studentId);
  const buildEdit = (changes) => ({
    type: 'editStudent' as const,
    input: { studentId, changes, expectedStudent: getExpectedStudent(getStudent(), changes) },
  });
  return { library, studentId, getStudent, buildEdit };
}

test('erasing a student clears every detail', async () => {
  const { library, studentId, getStudent, buildEdit } = await createLibrary();
  await library.acceptMutation(buildEdit(DETAILS));
  await library.acceptMutation(buildDeparture(studentId));

  await library.acceptMutation({ type: 'eraseStudent', input: { studentId } });

  expect(getStudent()).toMatchObject(EMPTY_DETAILS);
});

test('a late first note does not overwrite the note of another phone', async () => {
  const { library, buildEdit } = await createLibrary();
  const lateEdit = buildEdit({ notes: 'Late' });
  await library.acceptMutation(buildEdit({ notes: 'Newer' }));

  expect(await library.getRejection(lateEdit)).toMatchObject({ code: 'studentChanged' });
});

describe.each(['name', 'address', 'guardianName', 'exam', 'notes', 'idLastFour'])(
  'an Aadhaar number in %s',
  (field) => {
    const expectedText = field === 'idLastFour' ? '0123' : 'XXXXXXXX0123';

    test('is not stored', async () => {
      const { library, getStudent, buildEdit } = await createLibrary();

      await library.acceptMutation(buildEdit({ [field]: '234567890123' }));

      expect(getStudent()[field]).toBe(expectedText);
    });

    test('is not queued', async () => {
      const { buildEdit } = await createLibrary();

      expect(maskMutationInput(buildEdit({ [field]: '234567890123' }))).toMatchObject({
        changes: { [field]: expectedText },
      });
    });
  },
);
