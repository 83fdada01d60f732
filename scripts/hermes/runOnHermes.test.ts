import { callOnHermes, runMainOnHermes } from './runOnHermes';

describe('runMainOnHermes', () => {
  it('runs the source on Hermes', async () => {
    const source = 'const main = (): string => typeof HermesInternal;';
    expect(await runMainOnHermes(source)).toBe('object');
  });

  it('waits for an async main function', async () => {
    const source = `async function main() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      return '五 × ๕ 😀';
    }`;
    expect(await runMainOnHermes(source)).toBe('五 × ๕ 😀');
  });

  it('rejects with the message of an uncaught exception', async () => {
    const source = 'function main() { throw new RangeError("index is negative"); }';
    await expect(runMainOnHermes(source)).rejects.toThrow('index is negative');
  });

  it('rejects when the promise from main never settles', async () => {
    const source = 'const main = () => new Promise(() => {});';
    await expect(runMainOnHermes(source)).rejects.toThrow('settled');
  });
});

describe('callOnHermes', () => {
  it('returns one result for each argument list', async () => {
    const modulePath = require.resolve('../../src/domain/arithmetic');
    const results = await callOnHermes(modulePath, 'isCompleteExpression', [['1×2'], ['1×']]);
    expect(results).toEqual([true, false]);
  });
});
