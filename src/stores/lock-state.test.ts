import type { AppStatus } from '@/platform/interfaces';

import {
  createLockState,
  GRACE_PERIOD_MS,
  type LockEvent,
  MIN_ACTIVITY_DURATION_MS,
  reduceLockState,
} from './lock-state';

const HOUR_MS = 3_600_000;

/** Starts with both locks on and open, inside the chat `secret`. */
function createUnlockedMachine() {
  const machine = {
    state: createLockState('active', true),
    now: { wallMs: 0, monotonicMs: 0 },
    dispatch(event: LockEvent) {
      machine.state = reduceLockState(machine.state, event, { ...machine.now });
    },
    setAppStatus(appStatus: AppStatus) {
      machine.dispatch({ type: 'appStatusChanged', appStatus });
    },
    advanceClocks(monotonicMs: number, wallMs = monotonicMs) {
      machine.now.monotonicMs += monotonicMs;
      machine.now.wallMs += wallMs;
    },
    runAbsence(monotonicMs: number, wallMs = monotonicMs) {
      machine.setAppStatus('background');
      machine.advanceClocks(monotonicMs, wallMs);
      machine.setAppStatus('active');
    },
  };
  machine.dispatch({ type: 'appUnlocked' });
  machine.dispatch({ type: 'screenFocused', chatId: 'secret' });
  machine.dispatch({ type: 'chatUnlocked', chatId: 'secret' });
  return machine;
}

const UNLOCKED = { isAppLocked: false, unlockedChatId: 'secret', lockCount: 0 };
const LOCKED = { isAppLocked: true, unlockedChatId: null, lockCount: 1 };

describe('leaving the foreground', () => {
  test.each([true, false])('starts with isAppLocked equal to the setting %s', (isEnabled) => {
    expect(createLockState('active', isEnabled).isAppLocked).toBe(isEnabled);
  });

  test('closes both locks in the background', () => {
    const machine = createUnlockedMachine();
    machine.setAppStatus('background');
    expect(machine.state).toMatchObject(LOCKED);
  });

  test('keeps both locks open while inactive', () => {
    const machine = createUnlockedMachine();
    machine.setAppStatus('inactive');
    machine.setAppStatus('active');
    expect(machine.state).toMatchObject(UNLOCKED);
  });

  test('closes only the chat lock when the app lock is off', () => {
    const machine = createUnlockedMachine();
    machine.dispatch({ type: 'appLockSettingChanged', isEnabled: false });
    machine.setAppStatus('background');
    expect(machine.state).toMatchObject({ isAppLocked: false, unlockedChatId: null });
  });
});

describe('an absence that the app started', () => {
  test.each([
    ['lasts the grace period', GRACE_PERIOD_MS, GRACE_PERIOD_MS, UNLOCKED],
    ['exceeds the grace period', GRACE_PERIOD_MS + 1, GRACE_PERIOD_MS + 1, LOCKED],
    ['is long, with the wall clock set back', HOUR_MS, 1000, LOCKED],
    ['is long, with the monotonic clock stopped by sleep', 5000, HOUR_MS, LOCKED],
    ['has both a sleep and a wall clock set back', 5000, 30_000, LOCKED],
  ])('decides the locks when it %s', (_description, monotonicMs, wallMs, expectedState) => {
    const machine = createUnlockedMachine();
    machine.dispatch({ type: 'activityStarted' });
    machine.runAbsence(monotonicMs, wallMs);
    expect(machine.state).toMatchObject(expectedState);
  });

  test('still expires when the activity ends before the app is active', () => {
    const machine = createUnlockedMachine();
    machine.dispatch({ type: 'activityStarted' });
    machine.setAppStatus('background');
    machine.advanceClocks(HOUR_MS);
    machine.dispatch({ type: 'activityEnded' });
    machine.setAppStatus('active');
    expect(machine.state).toMatchObject(LOCKED);
  });

  test.each([
    [MIN_ACTIVITY_DURATION_MS - 1, UNLOCKED],
    [MIN_ACTIVITY_DURATION_MS, LOCKED],
  ])(
    'decides the locks when it begins %i ms after an activity that ended at once',
    (delayMs, expectedState) => {
      const machine = createUnlockedMachine();
      machine.dispatch({ type: 'activityStarted' });
      machine.dispatch({ type: 'activityEnded' });
      machine.advanceClocks(delayMs);
      machine.runAbsence(1000);
      expect(machine.state).toMatchObject(expectedState);
    },
  );

  test('gives no grace period to the next absence', () => {
    const machine = createUnlockedMachine();
    machine.dispatch({ type: 'activityStarted' });
    machine.runAbsence(100);
    machine.dispatch({ type: 'activityEnded' });
    machine.runAbsence(100);
    expect(machine.state).toMatchObject(LOCKED);
  });
});

describe('the passcode activity on Android', () => {
  test('does not close the locks', () => {
    const machine = createUnlockedMachine();
    machine.dispatch({ type: 'promptStarted' });
    machine.runAbsence(5000);
    expect(machine.state).toMatchObject(UNLOCKED);
  });

  test.each([
    [true, UNLOCKED],
    [false, LOCKED],
  ])('decides the locks after a slow entry with isAuthenticated %s', (isAuthenticated, expectedState) => {
    const machine = createUnlockedMachine();
    machine.dispatch({ type: 'promptStarted' });
    machine.setAppStatus('background');
    machine.advanceClocks(HOUR_MS);
    machine.dispatch({ type: 'promptEnded', isAuthenticated });
    machine.setAppStatus('active');
    expect(machine.state).toMatchObject(expectedState);
  });

  test('gives no grace period after it has ended', () => {
    const machine = createUnlockedMachine();
    machine.dispatch({ type: 'promptStarted' });
    machine.dispatch({ type: 'promptEnded', isAuthenticated: true });
    machine.setAppStatus('background');
    expect(machine.state).toMatchObject(LOCKED);
  });
});

describe('navigation', () => {
  test('keeps a chat unlocked on its other screens', () => {
    const machine = createUnlockedMachine();
    machine.dispatch({ type: 'screenFocused', chatId: 'secret' });
    expect(machine.state.unlockedChatId).toBe('secret');
  });

  test.each([null, 'other'])('locks a chat when the focused chatId becomes %s', (chatId) => {
    const machine = createUnlockedMachine();
    machine.dispatch({ type: 'screenFocused', chatId });
    expect(machine.state.unlockedChatId).toBeNull();
  });

  test('ignores an authentication that ends after the chat was left', () => {
    const machine = createUnlockedMachine();
    machine.dispatch({ type: 'screenFocused', chatId: null });
    machine.dispatch({ type: 'chatUnlocked', chatId: 'secret' });
    expect(machine.state.unlockedChatId).toBeNull();
  });
});
