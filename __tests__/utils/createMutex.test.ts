import {createMutex} from '../../src/utils/createMutex';

test('a task starts only after the previous one has finished', async () => {
  const runExclusive = createMutex();
  let count = 0;
  async function incrementCount() {
    const previousCount = count;
    await Promise.resolve();
    count = previousCount + 1;
  }

  await Promise.all([
    runExclusive(incrementCount),
    runExclusive(incrementCount),
  ]);

  expect(count).toBe(2);
});

test('a failed task does not block the next one', async () => {
  const runExclusive = createMutex();

  await expect(
    runExclusive(() => Promise.reject(new Error('failed'))),
  ).rejects.toThrow('failed');

  await expect(runExclusive(async () => 'done')).resolves.toBe('done');
});
