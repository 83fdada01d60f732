import { DEVICE_DEFAULTS } from '../../../test/storedStateFixtures';
import { createDefaultSettings, mergeSettings, reduceSettings, repairSettings } from '.';

const defaultSettings = createDefaultSettings(DEVICE_DEFAULTS, 'screen-1');

describe('reduceSettings', () => {
  it('changes only the given fields', () => {
    const changes = { theme: 'sepia', maxFraction: 50 };
    expect(reduceSettings(defaultSettings, { type: 'update', changes })).toEqual({
      ...defaultSettings,
      ...changes,
    });
  });

  it.each([
    {},
    { theme: 'dark' },
    { theme: 'neon' },
    { theme: undefined },
    { maxFraction: -1 },
    { maxFraction: 51 },
    { maxFraction: 1.5 },
    { voiceLanguage: '' },
  ])('returns the same state for %p', (changes) => {
    expect(reduceSettings(defaultSettings, { type: 'update', changes })).toBe(defaultSettings);
  });
});

describe('repairSettings', () => {
  it('keeps the valid fields and uses defaults for the others', () => {
    const value = { theme: 'light', maxFraction: 99, grouping: 'yes', unknownField: 1 };
    expect(repairSettings(value, defaultSettings)).toEqual({ ...defaultSettings, theme: 'light' });
  });

  it.each([null, 5, 'dark', []])('returns the defaults for %p', (value) => {
    expect(repairSettings(value, defaultSettings)).toEqual(defaultSettings);
  });
});

describe('mergeSettings', () => {
  it('prefers a changed current field and otherwise the stored field', () => {
    const storedSettings = { ...defaultSettings, theme: 'sepia', maxFraction: 4 };
    const currentSettings = { ...defaultSettings, maxFraction: 2 };
    expect(mergeSettings(storedSettings, currentSettings, defaultSettings)).toMatchObject({
      theme: 'sepia',
      maxFraction: 2,
    });
  });

  it('keeps the current active screen', () => {
    const storedSettings = { ...defaultSettings, activeScreenId: 'screen-2' };
    expect(mergeSettings(storedSettings, defaultSettings, defaultSettings).activeScreenId).toBe(
      'screen-1',
    );
  });
});
