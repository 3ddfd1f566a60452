import type { AppStatus } from '@/platform/interfaces';

/** The longest absence, started by the app itself, that leaves the locks open. */
export const GRACE_PERIOD_MS = 60_000;
/** `openSettings` resolves before the app leaves the foreground, so an activity counts for at least this long. */
export const MIN_ACTIVITY_DURATION_MS = 1500;
const MAX_CLOCK_DRIFT_MS = 2000;

/** The user can change the wall clock, and the monotonic clock can stop while the phone sleeps. */
export interface Timestamp {
  wallMs: number;
  monotonicMs: number;
}

export interface LockState {
  appStatus: AppStatus;
  isAppLockEnabled: boolean;
  isAppLocked: boolean;
  /** The chat to which the top screen belongs. */
  focusedChatId: string | null;
  /** Null or equal to `focusedChatId`. */
  unlockedChatId: string | null;
  /** Grows each time the locks close. A lock screen prompts by itself once for each value. */
  lockCount: number;
  /** The pickers, share sheets and system prompts that the app has opened and still awaits. */
  activityCount: number;
  lastActivityStart: Timestamp | null;
  /** Set while the app is in the background because of such an activity. */
  graceStart: Timestamp | null;
}

export type LockEvent =
  | { type: 'appStatusChanged'; appStatus: AppStatus }
  | { type: 'appLockSettingChanged'; isEnabled: boolean }
  | { type: 'screenFocused'; chatId: string | null }
  | { type: 'activityStarted' }
  | { type: 'activityEnded' }
  | { type: 'promptStarted' }
  | { type: 'promptEnded'; isAuthenticated: boolean }
  | { type: 'appUnlocked' }
  | { type: 'chatUnlocked'; chatId: string };

export function createLockState(appStatus: AppStatus, isAppLockEnabled: boolean): LockState {
  return {
    appStatus,
    isAppLockEnabled,
    isAppLocked: isAppLockEnabled,
    focusedChatId: null,
    unlockedChatId: null,
    lockCount: 0,
    activityCount: 0,
    lastActivityStart: null,
    graceStart: null,
  };
}

function closeLocks(state: LockState): LockState {
  return {
    ...state,
    isAppLocked: state.isAppLockEnabled,
    unlockedChatId: null,
    lockCount: state.lockCount + 1,
  };
}

function isActivityRunning({ activityCount, lastActivityStart }: LockState, now: Timestamp): boolean {
  if (activityCount > 0) return true;
  return (
    lastActivityStart !== null && now.monotonicMs - lastActivityStart.monotonicMs < MIN_ACTIVITY_DURATION_MS
  );
}

/** Clocks that disagree mean that the phone slept or its clock was changed, and either ends the grace period. */
function isWithinGracePeriod(start: Timestamp, now: Timestamp): boolean {
  const elapsedMs = now.monotonicMs - start.monotonicMs;
  const clockDriftMs = Math.abs(now.wallMs - start.wallMs - elapsedMs);
  return elapsedMs <= GRACE_PERIOD_MS && clockDriftMs <= MAX_CLOCK_DRIFT_MS;
}

function enterBackground(state: LockState, now: Timestamp): LockState {
  return isActivityRunning(state, now)
    ? { ...state, graceStart: state.graceStart ?? now }
    : closeLocks(state);
}

/** Timers do not run in the background, so the grace period is checked on return. */
function enterForeground(state: LockState, now: Timestamp): LockState {
  const hasExpired = state.graceStart !== null && !isWithinGracePeriod(state.graceStart, now);
  return { ...(hasExpired ? closeLocks(state) : state), graceStart: null, lastActivityStart: null };
}

function changeAppStatus(state: LockState, appStatus: AppStatus, now: Timestamp): LockState {
  const changedState = { ...state, appStatus };
  if (appStatus === 'background') return enterBackground(changedState, now);
  return appStatus === 'active' ? enterForeground(changedState, now) : changedState;
}

export function reduceLockState(state: LockState, event: LockEvent, now: Timestamp): LockState {
  switch (event.type) {
    case 'appStatusChanged':
      return changeAppStatus(state, event.appStatus, now);
    case 'appLockSettingChanged':
      return {
        ...state,
        isAppLockEnabled: event.isEnabled,
        isAppLocked: state.isAppLocked && event.isEnabled,
      };
    case 'screenFocused':
      if (event.chatId === state.focusedChatId) return state;
      return { ...state, focusedChatId: event.chatId, unlockedChatId: null };
    case 'activityStarted':
      return { ...state, activityCount: state.activityCount + 1, lastActivityStart: now };
    case 'activityEnded':
      return { ...state, activityCount: state.activityCount - 1 };
    case 'promptStarted':
      return { ...state, activityCount: state.activityCount + 1 };
    case 'promptEnded': {
      // Android reports the passcode result before the app is active. A slow entry must not lock the app again.
      const graceStart = event.isAuthenticated && state.graceStart !== null ? now : state.graceStart;
      return { ...state, activityCount: state.activityCount - 1, graceStart };
    }
    case 'appUnlocked':
      // Both locks check the same credential, so one authentication also opens the chat that is on screen.
      return { ...state, isAppLocked: false, unlockedChatId: state.focusedChatId };
    case 'chatUnlocked':
      return event.chatId === state.focusedChatId ? { ...state, unlockedChatId: event.chatId } : state;
  }
}
