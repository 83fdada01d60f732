import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import {
  activateControl,
  advanceTime,
  getFieldText,
  getResultText,
  pressControl,
  pressKeys,
  renderApp,
  setAppState,
  speakTranscript,
  toggleSetting,
} from '../../../test/renderApp';

async function renderListening(transcript, scriptOptions = {}) {
  const services = await renderApp();
  services.speech.setNextScript({
    type: 'transcript',
    alternatives: [transcript],
    waitsForStop: true,
    ...scriptOptions,
  });
  await pressControl('Speak a calculation');
  return services;
}

describe('while listening', () => {
  test('the partial transcript shows with its expression so far', async () => {
    await renderListening('12 times 4 plus');
    expect(screen.getByText('12 times 4 plus')).toBeOnTheScreen();
    expect(screen.getByText('12×4+')).toBeOnTheScreen();
  });

  test('offline recognition is marked', async () => {
    await renderListening('12', { isOffline: true });
    expect(screen.getByText('English · Offline')).toBeOnTheScreen();
  });

  test('nothing is announced', async () => {
    const { screenReader } = await renderListening('12 times 4');
    expect(screenReader.announce).not.toHaveBeenCalled();
  });

  test('the recognizer has operator words as contextual strings', async () => {
    const { speech } = await renderListening('12');
    expect(speech.getLastRequest().contextualStrings).toContain('times');
  });

  test('the calculator is hidden from screen readers', async () => {
    await renderListening('12');
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('tapping the microphone finishes', async () => {
    await renderListening('12 times 4');
    await pressControl('Finish speaking');
    expect(getFieldText()).toBe('12×4');
  });

  test('Cancel discards the transcript', async () => {
    await renderListening('12 times 4');
    await pressControl('Cancel');
    expect(getFieldText()).toBe('');
  });

  test('leaving the app closes the sheet without an error', async () => {
    await renderListening('12 times 4');
    await setAppState('background');
    await advanceTime();
    expect(getFieldText()).toBe('');
  });

  test('choosing another language listens again in that language', async () => {
    const { speech } = await renderListening('12');
    await pressControl('Voice language: English');
    fireEvent.changeText(screen.getByLabelText('Search languages'), 'german');
    await pressControl('Deutsch, German', 'radio');
    expect(speech.getLastRequest().locale).toBe('de-DE');
  });
});

test('a permission dialog that covers the app does not cancel the attempt', async () => {
  const { speech } = await renderApp();
  speech.setNextScript({ type: 'pending' });
  await pressControl('Speak a calculation');
  await setAppState('background');
  await advanceTime();
  expect(screen.getByText('Starting…')).toBeOnTheScreen();
});

test('a double tap on the microphone enters the transcript once', async () => {
  const { speech } = await renderApp();
  pressKeys('2');
  speech.setNextScript({ type: 'transcript', alternatives: ['times 3'] });
  const microphone = screen.getByLabelText('Speak a calculation');
  activateControl(microphone);
  activateControl(microphone);
  await advanceTime();
  expect(getFieldText()).toBe('2×3');
});

describe('a final transcript', () => {
  test('shows above the field', async () => {
    await speakTranscript(await renderApp(), 'two plus three');
    expect(screen.getByText('“two plus three”')).toBeOnTheScreen();
  });

  test('is saved to the history', async () => {
    await speakTranscript(await renderApp(), 'two plus three');
    await pressControl('History');
    expect(screen.getByRole('button', { name: '2+3 equals 5' })).toBeOnTheScreen();
  });

  test('is the first alternative that parses', async () => {
    await speakTranscript(await renderApp(), 'sick times heaven', '6 times 7', '6 times 11');
    expect(getFieldText()).toBe('6×7');
  });

  test('continues from the previous result', async () => {
    const services = await renderApp();
    await speakTranscript(services, '2 plus 3');
    await speakTranscript(services, 'times 4');
    expect(getResultText()).toBe('20');
  });

  test('offers Undo when it replaces unsaved text', async () => {
    const services = await renderApp();
    pressKeys('7×8');
    await speakTranscript(services, '2 plus 3');
    await pressControl('Undo');
    expect(getFieldText()).toBe('7×8');
  });

  test('that is not understood is inserted as it is, with a message', async () => {
    await speakTranscript(await renderApp(), 'call me at 5');
    expect(getFieldText()).toBe('call me at 5');
    expect(screen.getByText("Couldn't understand")).toBeOnTheScreen();
  });

  test('is announced with its result', async () => {
    const services = await renderApp();
    await speakTranscript(services, '1 divided by 8');
    expect(services.screenReader.announce).toHaveBeenCalledWith('Result: 0.125');
  });

  test('gives a listening haptic and then a success haptic', async () => {
    await speakTranscript(await renderApp(), '2 plus 3');
    expect(Haptics.impactAsync).toHaveBeenLastCalledWith(Haptics.ImpactFeedbackStyle.Heavy);
    expect(Haptics.notificationAsync).toHaveBeenCalledWith(
      Haptics.NotificationFeedbackType.Success,
    );
  });
});

describe('reading aloud', () => {
  test('is off by default', async () => {
    const services = await renderApp();
    await speakTranscript(services, '2 plus 3');
    expect(services.synthesizer.speak).not.toHaveBeenCalled();
  });

  test('speaks the result', async () => {
    const services = await renderApp();
    await toggleSetting('Read result aloud');
    await speakTranscript(services, '2 plus 3');
    expect(services.synthesizer.speak).toHaveBeenCalledWith('5', 'en-US');
  });

  test('speaks an error in the voice language', async () => {
    const services = await renderApp();
    await toggleSetting('Read result aloud');
    await pressControl('Settings');
    await pressControl('Voice language');
    fireEvent.changeText(screen.getByLabelText('Search languages'), 'deutsch');
    await pressControl('Deutsch, German', 'radio');
    await pressControl('Close');
    await speakTranscript(services, '5 geteilt durch 0');
    expect(services.synthesizer.speak).toHaveBeenCalledWith(
      require('../../locales/de.json').errors.divisionByZero,
      'de-DE',
    );
  });

  test('speaks a recognition error', async () => {
    const { speech, synthesizer } = await renderApp();
    await toggleSetting('Read result aloud');
    speech.setNextScript({ type: 'error', error: 'noMatch' });
    await pressControl('Speak a calculation');
    expect(synthesizer.speak.mock.calls).toEqual([['Nothing heard', 'en-US']]);
  });

  test('stops before the microphone opens', async () => {
    const { synthesizer } = await renderListening('12');
    expect(synthesizer.stop).toHaveBeenCalled();
  });
});

test('the hint on the empty calculator opens the examples', async () => {
  await renderApp();
  await pressControl(/^Tap the microphone and say/);
  expect(screen.getByText('What can I say?')).toBeOnTheScreen();
});
