import type { Locator } from 'playwright-core';

import type { Scenario } from '../../dev/scenarios';
import type { SpeechScript } from '../../dev/scriptedSpeechService';
import { getVoiceExamples } from '../../src/domain/voice';
import type { Preview } from '../preview/Preview';

type Step = (preview: Preview) => Promise<unknown>;
type GetLabel = (t: Preview['t']) => string;

export interface ScreenState {
  readonly scenario: Scenario;
  readonly steps: readonly Step[];
  /** Runs after the capture. */
  readonly cleanUp?: Step;
}

type TranscriptScript = Extract<SpeechScript, { type: 'transcript' }>;

function getExampleTranscript({ locale }: Preview): string {
  return getVoiceExamples(locale).find(({ category }) => category === 'decimal')?.transcript ?? '';
}

const tapButton =
  (getLabel: GetLabel): Step =>
  (preview) =>
    preview.tapButton(getLabel(preview.t));
const pasteText =
  (text: string): Step =>
  (preview) =>
    preview.pasteText(text);
const waitForText =
  (text: string): Step =>
  ({ page }) =>
    page.getByText(text).first().waitFor();
const fillTextBox =
  (text: string): Step =>
  ({ page }) =>
    page.getByRole('dialog').getByRole('textbox').fill(text);
const fillSearchBox =
  (text: string): Step =>
  ({ page }) =>
    page.getByRole('searchbox').fill(text);
const tapLocator =
  (locate: (preview: Preview) => Locator): Step =>
  (preview) =>
    locate(preview).first().tap();
const speakScript =
  (script: SpeechScript): Step =>
  async (preview) => {
    await preview.setSpeechScript(script);
    await preview.tapButton(preview.t('keys.microphone'));
  };

const getFirstRecord = (preview: Preview): Locator => preview.getButton(/74.5×4\+37/);
const clearField = tapButton((t) => t('keys.clear'));
const openSettings = tapButton((t) => t('settings.title'));
const openHistory = tapButton((t) => t('history.title'));
const openCellPicker = tapLocator(({ page }) =>
  page.getByRole('button').filter({ hasText: /^(M1|VAT|Quarterly)/ }),
);
const openMemory = [openSettings, tapButton((t) => t('memory.title'))];
const addCell = [...openMemory, tapButton((t) => t('memory.add'))];
const saveDialog = tapButton((t) => t('common.save'));
const waitForCalculator: Step = (preview) => preview.getField().tap({ trial: true });
const finishSpeaking = tapButton((t) => t('voice.finish'));
const liftFinger: Step = (preview) => preview.liftFinger();
const dragRecord =
  (distanceX: number): Step =>
  async (preview) =>
    preview.dragFinger(await preview.getCenter(getFirstRecord(preview)), distanceX);

function defineState(scenario: Scenario, ...steps: Step[]): ScreenState {
  return { scenario, steps };
}

/** Speaks an example in the voice language, and keeps listening. */
function speakExample(options: Partial<TranscriptScript> = {}): Step {
  return async (preview) => {
    const transcript = getExampleTranscript(preview);
    await speakScript({
      type: 'transcript',
      alternatives: [transcript],
      waitsForStop: true,
      ...options,
    })(preview);
    await preview.page.getByText(transcript).waitFor();
  };
}

function defineErrorState(
  error: Extract<SpeechScript, { type: 'error' }>['error'],
  isLanguageUnsupported = false,
): ScreenState {
  const waitForSheet: Step = (preview) => preview.getButton(preview.t('common.tryAgain')).waitFor();
  return defineState(
    'empty',
    speakScript({ type: 'error', error, isLanguageUnsupported }),
    waitForSheet,
  );
}

export const SCREEN_STATES: Readonly<Record<string, ScreenState>> = {
  'calculator-empty': defineState('empty'),
  'calculator-typing': defineState(
    'everyday',
    tapButton((t) => t('keys.multiply')),
  ),
  'calculator-result': defineState('everyday'),
  'calculator-equals': defineState(
    'everyday',
    tapButton((t) => t('keys.equals')),
  ),
  'calculator-copied': defineState(
    'everyday',
    tapLocator(({ page }) => page.getByText(/488.095/)),
  ),
  'calculator-cleared': defineState('empty', pasteText('12+34'), clearField),
  'calculator-approximate': defineState('empty', pasteText('100/3')),
  'calculator-61-digits': defineState('empty', pasteText('2^200')),
  'calculator-100000-digits': defineState('empty', pasteText('2^332192'), waitForText('…')),
  'calculator-full-result': defineState(
    'empty',
    pasteText('2^332192'),
    tapLocator(({ page }) => page.getByRole('button').getByText(/100.000/)),
  ),
  'calculator-5000-characters': defineState(
    'empty',
    pasteText(`${'1299.95+'.repeat(624)}12345.67`),
  ),
  'calculator-division-by-zero': defineState('empty', pasteText('12/0')),
  'calculator-not-real': defineState('empty', pasteText('√-4')),
  'calculator-exponent-too-complex': defineState('empty', pasteText('2^0.3333')),
  'calculator-result-too-large': defineState('empty', pasteText('9^9^9')),
  'calculator-too-long': defineState(
    'empty',
    pasteText(`${'7^99999-7^99999+'.repeat(300)}1`),
    ({ page, t }) => page.getByText(t('errors.workLimitExceeded')).waitFor(),
  ),
  'calculator-after-voice': defineState(
    'everyday',
    tapButton((t) => t('keys.equals')),
    speakExample(),
    finishSpeaking,
    waitForCalculator,
  ),
  'calculator-not-understood': defineState(
    'empty',
    speakScript({ type: 'transcript', alternatives: ['table for 4 tonight'] }),
    ({ page, t }) => page.getByText(t('errors.notUnderstood')).waitFor(),
  ),
  'calculator-10-screens': defineState(
    'limits',
    tapLocator(({ page }) => page.getByRole('tab').nth(1)),
  ),
  'calculator-rename-screen': defineState(
    'everyday',
    tapLocator(({ page }) => page.getByRole('tab')),
    fillTextBox('Budget'),
  ),
  'calculator-delete-screen': defineState('everyday', ({ page }) =>
    page.getByRole('tab').nth(1).click({ delay: 800 }),
  ),

  'listening-starting': defineState('empty', speakScript({ type: 'pending' })),
  'listening-silent': defineState(
    'empty',
    speakScript({ type: 'transcript', alternatives: [''], waitsForStop: true }),
  ),
  'listening-partial': defineState('empty', speakExample()),
  'listening-offline': defineState('empty', speakExample({ isOffline: true })),
  'listening-finishing': defineState(
    'empty',
    speakExample({ finishDelayMs: 60_000 }),
    finishSpeaking,
  ),
  'voice-examples': defineState(
    'empty',
    openSettings,
    tapButton((t) => t('voice.examplesTitle')),
  ),
  'voice-error-permission': defineErrorState('permission'),
  'voice-error-unavailable': defineErrorState('unavailable'),
  'voice-error-language': defineErrorState('unavailable', true),
  'voice-error-offline-pack': defineErrorState('offlinePack'),
  'voice-error-no-match': defineErrorState('noMatch'),
  'voice-error-network': defineErrorState('network'),

  'history-empty': defineState('empty', openHistory),
  'history-list': defineState('everyday', openHistory),
  'history-no-match': defineState('everyday', openHistory, fillSearchBox('holiday')),
  'history-actions': defineState('everyday', openHistory, tapLocator(getFirstRecord)),
  'history-tag': defineState(
    'everyday',
    openHistory,
    tapLocator(({ page }) => page.getByText('Invoice 12')),
  ),
  'history-swiping': {
    ...defineState('everyday', openHistory, dragRecord(-100)),
    cleanUp: liftFinger,
  },
  'history-undo': defineState('everyday', openHistory, dragRecord(-150), (preview) =>
    preview.liftFinger(),
  ),
  'history-clear': defineState(
    'everyday',
    openHistory,
    tapButton((t) => t('history.clearAll')),
  ),
  'history-long-rows': defineState('limits', openHistory),

  'memory-default': defineState('empty', ...openMemory),
  'memory-many': defineState('everyday', ...openMemory),
  'memory-full': defineState('limits', ...openMemory),
  'memory-picker': defineState('everyday', openCellPicker),
  'memory-add': defineState('everyday', ...addCell),
  'memory-name-empty': defineState('everyday', ...addCell, fillTextBox(''), saveDialog),
  'memory-name-duplicate': defineState('everyday', ...addCell, fillTextBox('vat'), saveDialog),
  'memory-name-too-long': defineState(
    'everyday',
    ...addCell,
    fillTextBox('Quarterly tax reserve account'),
  ),
  'memory-rename': defineState(
    'everyday',
    ...openMemory,
    tapButton((t) => t('memory.renameCell', { name: 'Rent' })),
  ),
  'memory-delete': defineState(
    'everyday',
    ...openMemory,
    tapButton((t) => t('memory.deleteCell', { name: 'Rent' })),
  ),

  settings: defineState('everyday', openSettings),
  'settings-privacy': defineState('everyday', openSettings, ({ page }) =>
    page.getByText(/\d\.\d\.\d/).scrollIntoViewIfNeeded(),
  ),
  'settings-language': defineState(
    'everyday',
    openSettings,
    tapButton((t) => t('settings.voiceLanguage')),
  ),
  'settings-language-search': defineState(
    'everyday',
    openSettings,
    tapButton((t) => t('settings.voiceLanguage')),
    fillSearchBox('ish'),
  ),
  'settings-decimal-places': defineState(
    'everyday',
    openSettings,
    tapButton((t) => t('settings.maxFraction')),
  ),

  'storage-notice': defineState('readFailure'),
  'error-boundary': defineState(
    'crash',
    tapButton((t) => t('keys.microphone')),
  ),
};
