import { createTestDevice } from '../../test/support/createTestDevice';
import { advanceTime, seedSyncLibrary } from '../../test/support/SyncPhone';
import { getLanguage } from '../i18n';
import { createSession } from './session';

let library;
let services;
let session;
let stopSession = () => {};

beforeEach(async () => {
  library = await seedSyncLibrary();
  const device = createTestDevice(library.server);
  services = { ...device, ...library.server.createPhone({ network: device.network }) };
  await restartApp();
});

afterEach(() => stopSession());

async function restartApp() {
  stopSession();
  await advanceTime();
  session = createSession(services);
  stopSession = session.startSession();
  await advanceTime();
}

async function signIn() {
  services.auth.setSession(library.owner);
  await advanceTime();
}

function getPreferences() {
  return session.store.getState().account.preferences;
}

function getServerProfile() {
  return library.server.database.peekDocument(`users/${library.owner.userId}`);
}

describe('the language', () => {
  test.each([
    [['hi', 'en'], 'hi'],
    [['mr', 'hi'], 'hi'],
    [['ta'], 'en'],
  ])('on a phone with %j is %s', (languageCodes, expectedLanguage) => {
    services.locale.setLanguageCodes(languageCodes);

    expect(getLanguage()).toBe(expectedLanguage);
  });

  test("that is chosen on Sign in goes into the user's document", async () => {
    session.setSignedOutLanguage('hi');
    await restartApp();

    await signIn();

    expect(getServerProfile()).toEqual({ language: 'hi' });
    expect(getLanguage()).toBe('hi');
  });

  test("comes from the user's document on a new phone", async () => {
    library.server.database.writeDocuments([[`users/${library.owner.userId}`, { language: 'hi' }]]);

    await signIn();

    expect(getLanguage()).toBe('hi');
  });

  test('that is chosen offline survives a restart', async () => {
    await signIn();
    services.network.setOnline(false);
    getPreferences().updateProfile({ language: 'hi' });

    await restartApp();

    expect(getLanguage()).toBe('hi');
  });

  test("is the phone's again after a sign-out", async () => {
    await signIn();
    getPreferences().updateProfile({ language: 'hi' });

    await session.signOut();

    expect(getLanguage()).toBe('en');
  });
});

test('the name of a sign-up that loses the network is stored on reconnecting', async () => {
  services.network.setOnline(false);
  await signIn();
  session.saveSignUpProfile({ displayName: 'मीरा', signUpIntent: 'owner' });
  await restartApp();

  services.network.setOnline(true);
  await advanceTime();

  expect(getServerProfile().displayName).toBe('मीरा');
});

describe('offline, the stored values', () => {
  async function startWithValue(keyPrefix, value) {
    await services.storage.setItem(`${keyPrefix}/${library.owner.userId}`, JSON.stringify(value));
    services.network.setOnline(false);
    await signIn();
  }

  const version1Preferences = {
    profile: { signUpIntent: 'manager', theme: 'dark', noticesReadAtMs: 7 },
    dashboardsByLibraryId: { a: { cards: [{ key: 'fees', isVisible: false }] } },
    seatLayout: 'list',
    unsentProfileFields: ['theme'],
    unsentLibraryIds: ['a'],
  };

  test("of release 1.0 stay, and the language is the phone's", async () => {
    await startWithValue('preferences/v1', version1Preferences);

    expect(getPreferences().store.getState()).toMatchObject(version1Preferences);
    expect(getPreferences().store.getState().profile.language).toBe('system');
  });

  test('of a later release lose only an unknown theme and card', async () => {
    const cards = [
      { key: 'weather', isVisible: true },
      { key: 'fees', isVisible: false },
    ];
    const profile = { ...version1Preferences.profile, theme: 'sepia' };

    await startWithValue('preferences/v1', {
      ...version1Preferences,
      profile,
      dashboardsByLibraryId: { a: { cards } },
    });

    expect(getPreferences().store.getState()).toMatchObject({
      profile: { theme: 'system', noticesReadAtMs: 7 },
      dashboardsByLibraryId: { a: { cards: [{ key: 'fees', isVisible: false }] } },
    });
  });

  test('keep a library whose member has an unknown role and permission', async () => {
    const member = {
      ...(await library.fetchMember()),
      role: 'auditor',
      permissions: ['fees', 'tax'],
    };

    await startWithValue('account/v1', { libraryId: null, members: [member] });

    expect(session.store.getState().account.store.getState().members).toMatchObject([
      { libraryName: 'North Hall', role: 'manager', permissions: ['fees'] },
    ]);
  });
});
