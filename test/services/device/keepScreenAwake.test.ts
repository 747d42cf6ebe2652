import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepScreenAwake } from '@/services/device/keepScreenAwake';

jest.mock('expo-keep-awake');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const activeTags = new Set();

beforeEach(() => {
  activeTags.clear();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
});

describe('keepScreenAwake', () => {
  it('keeps the screen awake until the last of two overlapping tasks ends', async () => {
    const tagCount = await keepScreenAwake(async () => {
      await keepScreenAwake(async () => {});
      return activeTags.size;
    });

    expect([tagCount, activeTags.size]).toEqual([1, 0]);
  });

  it('lets the screen lock after work that fails', async () => {
    await expect(keepScreenAwake(() => Promise.reject(new Error('EIO')))).rejects.toThrow('EIO');

    expect(activeTags.size).toBe(0);
  });

  it('completes the work if the native call is rejected', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    activateKeepAwakeAsync.mockRejectedValue(new Error('The current activity is not available'));

    await expect(keepScreenAwake(async () => 'done')).resolves.toBe('done');
  });
});
