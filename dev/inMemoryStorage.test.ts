import { createInMemoryStorage } from './inMemoryStorage';

const MEGABYTE_OF_TEXT = 'x'.repeat(1024 * 1024);

describe('createInMemoryStorage', () => {
  it('writes a value above 1 MB of UTF-8 and then fails to read it', async () => {
    const storage = createInMemoryStorage();
    await storage.setItem('key', '√'.repeat(400_000));
    await expect(storage.getItem('key')).rejects.toThrow('1200000 bytes');
  });

  it('rejects a write that exceeds the database size', async () => {
    const storage = createInMemoryStorage();
    for (let index = 0; index < 64; index += 1)
      await storage.setItem(`key${index}`, MEGABYTE_OF_TEXT);
    await expect(storage.setItem('extra', 'x')).rejects.toThrow('database');
  });
});
