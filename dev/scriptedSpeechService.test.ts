import { createScriptedSpeechService } from './scriptedSpeechService';

function playScript(script) {
  const service = createScriptedSpeechService({ wordIntervalMs: 100 });
  service.setNextScript(script);
  const events = [];
  const attempt = service.startRecognition(
    { locale: 'en-US', contextualStrings: [] },
    {
      onListening: () => events.push('listening'),
      onLevel: () => {},
      onPartialTranscript: (transcript) => events.push(transcript),
      onOutcome: (outcome) => events.push(outcome),
    },
  );
  jest.runAllTimers();
  return { attempt, events };
}

const alternatives = ['2 squared'];
const finalOutcome = { type: 'transcripts', alternatives };

beforeEach(() => jest.useFakeTimers());

test('a transcript is emitted word by word', () => {
  const { events } = playScript({ type: 'transcript', alternatives });
  expect(events).toEqual(['listening', '2', '2 squared', finalOutcome]);
});

test('waitsForStop withholds the outcome until stop', () => {
  const { attempt, events } = playScript({ type: 'transcript', alternatives, waitsForStop: true });
  expect(events.at(-1)).toBe('2 squared');
  attempt.stop();
  jest.runAllTimers();
  expect(events.at(-1)).toEqual(finalOutcome);
});

test('an error script reports only its error', () => {
  const { events } = playScript({ type: 'error', error: 'network' });
  expect(events).toEqual([{ type: 'error', error: 'network', isLanguageUnsupported: false }]);
});

test('a pending attempt is aborted once', () => {
  const { attempt, events } = playScript({ type: 'pending' });
  attempt.stop();
  attempt.abort();
  expect(events).toEqual([{ type: 'aborted' }]);
});
