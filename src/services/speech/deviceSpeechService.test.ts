import { getNetworkStateAsync } from 'expo-network';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';

import { deviceSpeechService } from './deviceSpeechService';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const emitter = new EventEmitter();
  return {
    ExpoSpeechRecognitionModule: {
      emitter,
      addListener(eventName, handler) {
        emitter.on(eventName, handler);
        return { remove: () => emitter.off(eventName, handler) };
      },
      getPermissionsAsync: jest.fn(),
      requestPermissionsAsync: jest.fn(),
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
      setAudioSessionActiveIOS: jest.fn(),
    },
  };
});

const isIos = Platform.OS === 'ios';
const ABORTED = { type: 'aborted' };

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const createError = (error, isLanguageUnsupported = false) => ({
  type: 'error',
  error,
  isLanguageUnsupported,
});
const createTranscripts = (...alternatives) => ({ type: 'transcripts', alternatives });

async function emitEvent(eventName, event = null) {
  // Node's EventEmitter throws on an `error` event that has no listener.
  if (recognizer.emitter.listenerCount(eventName) > 0) recognizer.emitter.emit(eventName, event);
  await advanceTime();
}

function emitResult(isFinal, ...transcripts) {
  return emitEvent('result', {
    isFinal,
    results: transcripts.map((transcript) => ({ transcript })),
  });
}

async function emitStartEvents() {
  for (const eventName of isIos ? ['start', 'audiostart'] : ['audiostart', 'start']) {
    await emitEvent(eventName);
  }
}

async function startAttempt({ locale = 'en-US', isOffline = false } = {}) {
  if (isOffline) getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
  const outcomes = [];
  const listener = {
    onListening: jest.fn(),
    onLevel: jest.fn(),
    onPartialTranscript: jest.fn(),
    onOutcome: (outcome) => outcomes.push(outcome),
  };
  const request = { locale, contextualStrings: ['plus'] };
  const attempt = deviceSpeechService.startRecognition(request, listener);
  await advanceTime();
  return { attempt, listener, outcomes };
}

async function startListening(options) {
  const context = await startAttempt(options);
  await emitStartEvents();
  return context;
}

function openPermissionDialog() {
  let resolvePermission;
  recognizer.getPermissionsAsync.mockResolvedValue({ granted: false });
  recognizer.requestPermissionsAsync.mockReturnValue(
    new Promise((resolve) => (resolvePermission = resolve)),
  );
  return (granted) => {
    resolvePermission({ granted });
    return advanceTime();
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  AppState.currentState = 'active';
  recognizer.getPermissionsAsync.mockResolvedValue({ granted: true });
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
});

afterEach(() => jest.runAllTimersAsync());

describe('permission', () => {
  test('is not requested again once granted', async () => {
    await startAttempt();
    expect(recognizer.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a refusal reports the permission error', async () => {
    const closeDialog = openPermissionDialog();
    const { outcomes } = await startAttempt();
    await closeDialog(false);
    expect(outcomes).toEqual([createError('permission')]);
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  test('a dialog that backgrounds the app for a minute does not end the attempt', async () => {
    const closeDialog = openPermissionDialog();
    const { listener, outcomes } = await startAttempt();
    AppState.currentState = 'background';
    await advanceTime(60_000);
    await closeDialog(true);
    AppState.currentState = 'active';
    await emitStartEvents();
    expect(listener.onListening).toHaveBeenCalledTimes(1);
    expect(outcomes).toEqual([]);
  });

  test.each(['stop', 'abort'])('%s during the dialog never opens the microphone', async (name) => {
    const closeDialog = openPermissionDialog();
    const { attempt, outcomes } = await startAttempt();
    attempt[name]();
    await closeDialog(true);
    expect(outcomes).toEqual([ABORTED]);
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  test('a rejected check reports unavailable', async () => {
    recognizer.getPermissionsAsync.mockRejectedValue(new Error('No permissions module'));
    const { outcomes } = await startAttempt();
    expect(outcomes).toEqual([createError('unavailable')]);
  });
});

describe('start', () => {
  test.each([false, true])('passes the options for isOffline %s', async (isOffline) => {
    const { listener } = await startListening({ isOffline });
    expect(recognizer.start).toHaveBeenCalledWith({
      lang: 'en-US',
      interimResults: true,
      maxAlternatives: 5,
      contextualStrings: ['plus'],
      requiresOnDeviceRecognition: isOffline,
      addsPunctuation: false,
      volumeChangeEventOptions: { enabled: true, intervalMillis: 80 },
    });
    expect(listener.onListening.mock.calls).toEqual([[isOffline]]);
  });

  test.each([
    ['never settles', () => new Promise(() => {})],
    ['rejects', () => Promise.reject(new Error('No network state'))],
    ['omits reachability', () => Promise.resolve({})],
  ])('starts online when the network check %s', async (_, getNetworkState) => {
    getNetworkStateAsync.mockImplementation(getNetworkState);
    await startAttempt();
    await advanceTime(1_000);
    expect(recognizer.start.mock.calls[0][0].requiresOnDeviceRecognition).toBe(false);
  });

  test.each([
    ['de-AT', false, 'de-AT', 'de-AT'],
    ['ar-EG', false, 'ar-SA', 'ar-EG'],
    ['zh-CN', false, 'zh-CN', 'zh-CN'],
    ['zh-CN', true, 'zh-CN', 'cmn-Hans-CN'],
    ['zh-TW', true, 'zh-TW', 'cmn-Hant-TW'],
    ['es-MX', true, 'es-MX', 'es-US'],
  ])('%s with isOffline %s is %s on iOS and %s on Android', async (locale, isOffline, ...tags) => {
    await startAttempt({ locale, isOffline });
    expect(recognizer.start.mock.calls[0][0].lang).toBe(tags[isIos ? 0 : 1]);
  });

  test('a native exception reports unavailable', async () => {
    recognizer.start.mockImplementation(() => {
      throw new Error('Invalid options');
    });
    const { outcomes } = await startAttempt();
    expect(outcomes).toEqual([createError('unavailable')]);
  });

  test('aborts when the microphone opens in the background', async () => {
    AppState.currentState = 'background';
    const { outcomes } = await startListening();
    await emitEvent('end');
    expect(recognizer.abort).toHaveBeenCalledTimes(1);
    expect(outcomes).toEqual([ABORTED]);
  });
});

describe('results', () => {
  test('scales and clamps the volume to a level from 0 to 1', async () => {
    const { listener } = await startListening();
    for (const value of [-120, -2, 4, 10, 14]) await emitEvent('volumechange', { value });
    expect(listener.onLevel.mock.calls.flat()).toEqual([0, 0, 0.5, 1, 1]);
  });

  test('reports only changed, non-empty partial transcripts', async () => {
    const { listener } = await startListening();
    for (const text of ['2', ' 2', '', '2 plus']) await emitResult(false, text);
    await emitResult(false);
    expect(listener.onPartialTranscript.mock.calls.flat()).toEqual(['2', '2 plus']);
  });

  test('reports the trimmed final alternatives in order', async () => {
    const { outcomes } = await startListening();
    await emitResult(true, ' to plus 2', '', '2 plus 2');
    await emitEvent('end');
    expect(outcomes).toEqual([createTranscripts('to plus 2', '2 plus 2')]);
  });

  test('withholds the outcome until the microphone has closed', async () => {
    const { outcomes } = await startListening();
    await emitResult(true, '2 plus 2');
    expect(outcomes).toEqual([]);
  });

  test('treats the last partial result as final when recognition ends', async () => {
    const { outcomes } = await startListening();
    await emitResult(false, '2');
    await emitResult(false, '2 plus 3', '2 plus tree');
    await emitEvent('end');
    expect(outcomes).toEqual([createTranscripts('2 plus 3', '2 plus tree')]);
  });

  test('keeps a final result that an error follows', async () => {
    const { outcomes } = await startListening();
    await emitResult(true, '2 plus 2');
    await emitEvent('error', { error: 'client', code: 5 });
    await emitEvent('end');
    expect(outcomes).toEqual([createTranscripts('2 plus 2')]);
  });

  test.each([
    ['a final result without alternatives', () => emitResult(true)],
    ['a blank final result', () => emitResult(true, ' ')],
    ['the nomatch event', () => emitEvent('nomatch')],
    [
      'nomatch with no-speech',
      () => emitEvent('nomatch').then(() => emitEvent('error', { error: 'no-speech' })),
    ],
    ['an end without results', () => emitEvent('end')],
  ])('%s reports noMatch once', async (_, emitEvents) => {
    const { outcomes } = await startListening();
    await emitEvents();
    await emitEvent('end');
    expect(outcomes).toEqual([createError('noMatch')]);
  });
});

describe('errors', () => {
  const permission = createError('permission');
  const unavailable = createError('unavailable');
  const offlinePack = createError('offlinePack');
  const noMatch = createError('noMatch');
  const languageError = (code) => ({ error: 'language-not-supported', code });
  const unavailableCodes = ['audio-capture', 'busy', 'client', 'unknown', 'too-many-requests'];

  // Native event, outcome when online, outcome when offline.
  const commonRows = [
    [{ error: 'aborted' }, ABORTED, ABORTED],
    [{ error: 'interrupted' }, ABORTED, ABORTED],
    [{ error: 'not-allowed' }, permission, permission],
    [{ error: 'network' }, createError('network'), offlinePack],
    [{ error: 'no-speech' }, noMatch, noMatch],
    [{ error: 'speech-timeout' }, noMatch, noMatch],
    ...[...unavailableCodes, 'unlisted'].map((error) => [{ error }, unavailable, unavailable]),
  ];
  const iosRows = [
    [{ error: 'service-not-allowed' }, unavailable, offlinePack],
    [languageError(), createError('unavailable', true), createError('offlinePack', true)],
  ];
  const androidRows = [
    [{ error: 'service-not-allowed' }, permission, permission],
    [languageError(12), createError('unavailable', true), offlinePack],
    [languageError(13), offlinePack, offlinePack],
  ];

  describe.each([...commonRows, ...(isIos ? iosRows : androidRows)])('%j', (event, ...expected) => {
    test.each([
      [false, expected[0]],
      [true, expected[1]],
    ])('with isOffline %s reports %j', async (isOffline, expectedOutcome) => {
      const { outcomes } = await startListening({ isOffline });
      await emitEvent('error', event);
      await emitEvent('end');
      expect(outcomes).toEqual([expectedOutcome]);
    });
  });

  test('an error discards the partial transcript', async () => {
    const { outcomes } = await startListening();
    await emitResult(false, '2 plus 3');
    await emitEvent('error', { error: 'network' });
    await emitEvent('end');
    expect(outcomes).toEqual([createError('network')]);
  });

  test('an error without start and end events is still reported', async () => {
    const { outcomes } = await startAttempt();
    await emitEvent('error', { error: 'not-allowed' });
    await advanceTime(1_500);
    expect(outcomes).toEqual([permission]);
  });
});

describe('timeout', () => {
  test('reports noMatch 10 seconds after listening starts', async () => {
    const { outcomes } = await startListening();
    await advanceTime(9_999);
    expect(recognizer.abort).not.toHaveBeenCalled();
    await advanceTime(1);
    await emitEvent('error', { error: 'aborted' });
    await emitEvent('end');
    expect(recognizer.abort).toHaveBeenCalledTimes(1);
    expect(outcomes).toEqual([createError('noMatch')]);
  });

  test.each([
    ['restarts on a changed', '2 plus', 0],
    ['continues on a repeated', '2', 1],
  ])('%s partial transcript', async (_, transcript, expectedAbortCount) => {
    await startListening();
    await emitResult(false, '2');
    await advanceTime(9_000);
    await emitResult(false, transcript);
    await advanceTime(1_000);
    expect(recognizer.abort).toHaveBeenCalledTimes(expectedAbortCount);
  });

  test('reports unavailable when the recognizer never starts', async () => {
    const { outcomes } = await startAttempt();
    await advanceTime(11_500);
    expect(outcomes).toEqual([createError('unavailable')]);
  });
});

describe('stop and abort', () => {
  test('stop requests the final result once', async () => {
    const { attempt, outcomes } = await startListening();
    attempt.stop();
    attempt.stop();
    await emitResult(true, '2 plus 2');
    await emitEvent('end');
    expect(recognizer.stop).toHaveBeenCalledTimes(1);
    expect(outcomes).toEqual([createTranscripts('2 plus 2')]);
  });

  test('abort reports its outcome synchronously', async () => {
    const { attempt, outcomes } = await startListening();
    attempt.abort();
    expect(outcomes).toEqual([ABORTED]);
  });

  test('events after abort are ignored', async () => {
    const { attempt, listener, outcomes } = await startListening();
    attempt.abort();
    await emitResult(false, '2');
    await emitResult(true, '2 plus 2');
    await emitEvent('end');
    expect(listener.onPartialTranscript).not.toHaveBeenCalled();
    expect(outcomes).toEqual([ABORTED]);
  });

  test.each(['stop', 'abort'])('%s during native start closes the microphone', async (name) => {
    const { attempt, listener } = await startAttempt();
    attempt[name]();
    expect(recognizer.abort).not.toHaveBeenCalled();
    await emitStartEvents();
    expect(recognizer.abort).toHaveBeenCalledTimes(1);
    expect(listener.onListening).not.toHaveBeenCalled();
  });
});

describe('consecutive attempts', () => {
  test('a new attempt aborts the previous one', async () => {
    const { outcomes } = await startListening();
    await startAttempt();
    expect(outcomes).toEqual([ABORTED]);
  });

  test('a new attempt starts only after the previous session ends', async () => {
    await startListening();
    await startAttempt();
    expect(recognizer.start).toHaveBeenCalledTimes(1);
    await emitEvent('end');
    expect(recognizer.start).toHaveBeenCalledTimes(2);
  });

  test('late events of an earlier session are ignored', async () => {
    const { outcomes } = await startAttempt();
    await emitResult(true, '9 times 9');
    await emitEvent('error', { error: 'aborted' });
    await emitEvent('end');
    await emitStartEvents();
    await emitResult(true, '2 plus 2');
    await emitEvent('end');
    expect(outcomes).toEqual([createTranscripts('2 plus 2')]);
  });
});

describe('cleanup', () => {
  test('removes every listener and timer', async () => {
    await startListening();
    await emitEvent('end');
    expect(recognizer.emitter.eventNames()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('deactivates the audio session on iOS only', async () => {
    await startListening();
    await emitEvent('end');
    expect(recognizer.setAudioSessionActiveIOS.mock.calls).toEqual(
      isIos ? [[false, { notifyOthersOnDeactivation: true }]] : [],
    );
  });

  test('a failed deactivation keeps the outcome', async () => {
    recognizer.setAudioSessionActiveIOS.mockImplementation(() => {
      throw new Error('Session is busy');
    });
    const { outcomes } = await startListening();
    await emitResult(true, '2 plus 2');
    await emitEvent('end');
    expect(outcomes).toEqual([createTranscripts('2 plus 2')]);
  });
});
