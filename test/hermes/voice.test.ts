import path from 'node:path';

import { runMainOnHermes } from '../../scripts/hermes/runOnHermes';
import { VOICE_LANGUAGES } from '../../src/domain/voice';

const quotePath = (relativePath) => JSON.stringify(path.join(__dirname, relativePath));

describe('voice on Hermes', () => {
  let failuresByLanguage;

  beforeAll(async () => {
    failuresByLanguage = await runMainOnHermes(`
      import { VOICE_LANGUAGES } from ${quotePath('../../src/domain/voice')};
      import { CASES_BY_LANGUAGE } from ${quotePath('../voice/cases')};
      import * as checks from ${quotePath('../voice/languageCases')};
      const main = () => Object.fromEntries(VOICE_LANGUAGES.map(({ code, locales }) => [code, {
        transcripts: checks.findTranscriptFailures(CASES_BY_LANGUAGE[code]),
        examples: checks.findExampleFailures(locales),
        roundTrip: checks.findRoundTripFailures(CASES_BY_LANGUAGE[code]).slice(0, 5),
      }]));
    `);
  });

  test.each(VOICE_LANGUAGES)('$englishName passes its cases and round trip', ({ code }) => {
    expect(failuresByLanguage[code]).toEqual({ transcripts: [], examples: [], roundTrip: [] });
  });
});
