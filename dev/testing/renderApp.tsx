import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderRouter} from 'expo-router/testing-library';
import {AppState, type AppStateStatus, Platform} from 'react-native';
import {useSession} from '@/context/session';
import {hideToast} from '@/context/toast';
import {signInWithPassword} from '@/features/auth/authService';
import {AppProviders} from '@/features/shell/AppProviders';
import type {Journal} from '@/lib/journal';
import {createSession, type Session} from '@/lib/session';
import type {AccountOptions} from '../admin';
import type {DevServices} from '../devServices';
import {TEST_PASSWORD} from '../emulatorSettings';
import {createTestAccount} from './testAccounts';
import {closeClient} from './testClients';
import {createTestPhone} from './testPhone';

const openPhones = new Set<DevServices>();
const appStateListeners = new Set<(status: AppStateStatus) => void>();
let unmountApp: (() => void) | undefined;

beforeEach(() => {
  // SQLite and the emulators answer at any moment, so not every update can happen inside `act`.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

function closeApp(): void {
  unmountApp?.();
  unmountApp = undefined;
}

afterEach(async () => {
  closeApp();
  hideToast();
  for (const phone of openPhones) await closeClient(phone.firebase);
  openPhones.clear();
});

function getOpenJournal(session: Session | undefined): Journal {
  const state = session?.store.getState();
  if (state?.status !== 'open')
    throw new Error(`session status is ${state?.status}, expected open`);
  return state.journal;
}

export interface RenderedApp {
  services: DevServices;
  /** The running app's journal. Writes through it show on screen. */
  getJournal: () => Journal;
}

/** Launches the real routes on `services`, after closing any running app, as a restart does. */
export function launchApp(services = createTestPhone(), initialUrl = '/'): RenderedApp {
  closeApp();
  openPhones.add(services);
  let session: Session | undefined;
  const exposeSession = (value: Session): void => void (session = value);

  function SessionProbe(): null {
    exposeSession(useSession());
    return null;
  }

  const {unmount} = renderRouter('./app', {
    initialUrl,
    wrapper: ({children}) => (
      <AppProviders services={services}>
        {children}
        <SessionProbe />
      </AppProviders>
    ),
  });
  unmountApp = unmount;
  // renderRouter installs fake timers, which would stall SQLite and the emulators.
  jest.useRealTimers();
  return {services, getJournal: () => getOpenJournal(session)};
}

interface SignedInOptions {
  account?: Partial<AccountOptions>;
  initialUrl?: string;
  /** Runs before the launch, with the phone already signed in. */
  arrange?: (journal: Journal, services: DevServices) => Promise<unknown>;
}

/** Launches the app signed in to a new, onboarded account. */
export async function launchSignedIn({
  account: overrides,
  initialUrl,
  arrange,
}: SignedInOptions = {}): Promise<RenderedApp & {account: AccountOptions}> {
  const account = await createTestAccount(overrides);
  const services = createTestPhone();
  const session = createSession(services);
  await session.start(
    await signInWithPassword(services.firebase.auth, {
      email: account.email,
      password: TEST_PASSWORD,
    }),
  );

  const journal = getOpenJournal(session);
  await arrange?.(journal, services);
  await journal.database.close();
  return {...launchApp(services, initialUrl), account};
}

/** Presses the last match, which is in the top sheet or dialog when one is open. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = (await screen.findAllByRole(role, {name, disabled: false})).at(-1);
  if (control) await act(async () => fireEvent.press(control));
}

export function chooseOption(name: string): Promise<void> {
  return pressControl(name, 'radio');
}

/** The tab bar's items are buttons on iOS, where VoiceOver has no tab role. */
export function openTab(name: string): Promise<void> {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = (await screen.findAllByLabelText(label)).at(-1);
  if (field) await act(async () => fireEvent.changeText(field, text));
}

export function changeAppState(status: AppStateStatus): Promise<void> {
  return act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

export function waitForRemoval(text: string | RegExp): Promise<void> {
  return waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}
