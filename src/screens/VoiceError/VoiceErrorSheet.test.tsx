import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { getFieldText, pressControl, renderApp } from '../../../test/renderApp';

async function renderVoiceError(error, isLanguageUnsupported = false) {
  const services = await renderApp();
  services.speech.setNextScript({ type: 'error', error, isLanguageUnsupported });
  await pressControl('Speak a calculation');
  return services;
}

test.each([
  ['permission', 'Microphone is off'],
  ['unavailable', 'No speech recognizer'],
  ['offlinePack', 'Language pack missing'],
  ['noMatch', 'Nothing heard'],
  ['network', 'Connection problem'],
])('%s shows its cause', async (error, title) => {
  await renderVoiceError(error);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('a language that the phone lacks is named', async () => {
  await renderVoiceError('unavailable', true);
  expect(screen.getByText(/support this language: English/)).toBeOnTheScreen();
});

test('"Open system settings" opens the settings page of the app', async () => {
  await renderVoiceError('permission');
  await pressControl('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a settings page that does not open is reported', async () => {
  await renderVoiceError('unavailable');
  Linking.openSettings.mockRejectedValueOnce(new Error('no activity handles the intent'));
  await pressControl('Open system settings');
  expect(screen.getByText(/^Couldn't open that page/)).toBeOnTheScreen();
});

test('"Try again" listens again', async () => {
  const { speech } = await renderVoiceError('noMatch');
  speech.setNextScript({ type: 'transcript', alternatives: ['2 plus 3'] });
  await pressControl('Try again');
  expect(getFieldText()).toBe('2+3');
});

test('the recognizer choice is offered on Android only', async () => {
  await renderVoiceError('unavailable');
  expect(screen.queryByText('Choose speech recognizer') !== null).toBe(Platform.OS === 'android');
});

test('a screen reader can close the sheet', async () => {
  await renderVoiceError('permission');
  await pressControl('Close');
  expect(screen.queryByText('Microphone is off')).toBeNull();
});
