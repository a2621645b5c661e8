import {
  buildManager,
  buildMember,
  createLibraryFixture,
} from '../../../test/support/libraryFixture';
import { isPhotoUnused, type PhotoUsage } from './isPhotoUnused';

const PHOTO_PATH = 'photos/00000000-0000-4000-8000-00000000000a.jpg';
const member = buildMember();
const { userId, libraryId } = member;

async function createPhotoFixture() {
  const library = await createLibraryFixture();
  function checkIsUnused({
    owner = { userId, libraryId } as object | null,
    members = [member],
    openMember = member,
    status = 'ready',
    pendingEntries = [] as object[],
    rejectedEntries = [] as object[],
  } = {}) {
    const syncState = {
      areQueuesLoaded: true,
      queues: { [libraryId]: { pendingEntries, rejectedEntries } },
      openLibrary: { libraryId, status, member: openMember, view: library.view },
    };
    const usage = { userId, members, syncState, today: library.today } as unknown as PhotoUsage;
    return isPhotoUnused({ photoPath: PHOTO_PATH, owner: owner as never }, usage);
  }
  return { library, checkIsUnused };
}

describe('isPhotoUnused', () => {
  test.each([
    ['that no student of the open library uses', {}],
    ['without an owner', { owner: null }],
    ['of a deleted library', { owner: { userId, libraryId: 'deleted' } }],
  ])('accepts a photo %s', async (_description, overrides) => {
    const { checkIsUnused } = await createPhotoFixture();

    expect(checkIsUnused(overrides)).toBe(true);
  });

  test.each([
    [
      'of another library',
      {
        owner: { userId, libraryId: 'other' },
        members: [member, buildMember({ libraryId: 'other' })],
      },
    ],
    ['of another user of the phone', { owner: { userId: 'other', libraryId } }],
    ['while the library is partly loaded', { status: 'deskReady' }],
    ['for a member who cannot read students', { openMember: buildManager(['expenses']) }],
    [
      'that a pending change may have replaced',
      { pendingEntries: [{ type: 'editStudent', input: { changes: { photoPath: null } } }] },
    ],
  ])('refuses a photo %s', async (_description, overrides) => {
    const { checkIsUnused } = await createPhotoFixture();

    expect(checkIsUnused(overrides)).toBe(false);
  });

  test('refuses a photo that a student has been given since the last check', async () => {
    const { library, checkIsUnused } = await createPhotoFixture();
    checkIsUnused();
    await library.admitStudent({ photoPath: PHOTO_PATH });

    expect(checkIsUnused()).toBe(false);
  });

  test('refuses the photo of a rejected admission', async () => {
    const { library, checkIsUnused } = await createPhotoFixture();
    const entry = library.buildAdmission({ photoPath: PHOTO_PATH });

    expect(checkIsUnused({ rejectedEntries: [{ entry }] })).toBe(false);
  });
});
