import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { deviceSpeechSynthesizer } from './deviceSpeechSynthesizer';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const isIos = Platform.OS === 'ios';

function installVoices(...voices) {
  Speech.getAvailableVoicesAsync.mockResolvedValue(
    voices.map(([identifier, language]) => ({ identifier, name: identifier, language })),
  );
}

function expectVoice(identifier, language) {
  const expectedOptions = isIos
    ? { language, useApplicationAudioSession: false }
    : { language: language.split('-')[0], voice: identifier };
  expect(Speech.speak.mock.calls).toEqual([['335', expectedOptions]]);
}

beforeEach(() => {
  jest.resetAllMocks();
  Speech.stop.mockResolvedValue(undefined);
  installVoices(['en-us-x-sfg-local', 'en-US']);
});

describe('voice selection', () => {
  test('prefers the requested region', async () => {
    installVoices(['us-local', 'en-US'], ['gb-local', 'en-GB']);
    await deviceSpeechSynthesizer.speak('335', 'en-GB');
    expectVoice('gb-local', 'en-GB');
  });

  test('prefers the default region to other regions', async () => {
    installVoices(['cantonese', 'zh-HK'], ['mandarin', 'zh-CN']);
    await deviceSpeechSynthesizer.speak('335', 'zh-TW');
    expectVoice('mandarin', 'zh-CN');
  });

  test('accepts any region of the language', async () => {
    installVoices(['english', 'en-US'], ['arabic', 'ar-001']);
    await deviceSpeechSynthesizer.speak('335', 'ar-EG');
    expectVoice('arabic', 'ar-001');
  });

  test('prefers a local voice to an alias', async () => {
    installVoices(['en-GB-language', 'en-GB'], ['en-us-x-sfg-local', 'en-US']);
    await deviceSpeechSynthesizer.speak('335', 'en-GB');
    expectVoice('en-us-x-sfg-local', 'en-US');
  });

  test('finds Indonesian under its withdrawn code', async () => {
    installVoices(['id-id-x-idc-local', 'in-ID']);
    await deviceSpeechSynthesizer.speak('335', 'id-ID');
    expectVoice('id-id-x-idc-local', 'in-ID');
  });

  test('stays silent when the only voice needs the network', async () => {
    installVoices(['en-us-x-sfg-network', 'en-US']);
    await deviceSpeechSynthesizer.speak('335', 'en-US');
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  test('stays silent when the language has no voice', async () => {
    await deviceSpeechSynthesizer.speak('335', 'ta-IN');
    expect(Speech.speak).not.toHaveBeenCalled();
  });
});

describe('cancellation', () => {
  test('stop cancels a speak that is looking up voices', async () => {
    const pendingSpeak = deviceSpeechSynthesizer.speak('335', 'en-US');
    await deviceSpeechSynthesizer.stop();
    await pendingSpeak;
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  test('a later speak replaces a pending one', async () => {
    await Promise.all([
      deviceSpeechSynthesizer.speak('12', 'en-US'),
      deviceSpeechSynthesizer.speak('335', 'en-US'),
    ]);
    expectVoice('en-us-x-sfg-local', 'en-US');
  });

  test('speak stops the current utterance first', async () => {
    await deviceSpeechSynthesizer.speak('335', 'en-US');
    expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
      Speech.speak.mock.invocationCallOrder[0],
    );
  });
});

describe('native failures', () => {
  test('speak resolves when the voice lookup rejects', async () => {
    Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Engine failure'));
    await expect(deviceSpeechSynthesizer.speak('335', 'en-US')).resolves.toBeUndefined();
  });

  test('stop resolves when the native call rejects', async () => {
    Speech.stop.mockRejectedValue(new Error('Engine failure'));
    await expect(deviceSpeechSynthesizer.stop()).resolves.toBeUndefined();
  });
});
