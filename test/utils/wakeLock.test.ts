import { createWakeLock } from '../../src/utils/wakeLock';
import { createFakeScreenLock } from '../fakes/fakePlatform';

test('keeps the screen awake when one of two tasks ends', async () => {
  const screenLock = createFakeScreenLock();
  const wakeLock = createWakeLock(screenLock);
  wakeLock.holdDuring(() => new Promise(() => {}));
  await wakeLock.holdDuring(async () => {});
  expect(screenLock.isAwake).toBe(true);
});

test('restores the screen lock when the task rejects', async () => {
  const screenLock = createFakeScreenLock();
  await expect(
    createWakeLock(screenLock).holdDuring(() =>
      Promise.reject(new Error('task failed')),
    ),
  ).rejects.toThrow('task failed');
  expect(screenLock.isAwake).toBe(false);
});
