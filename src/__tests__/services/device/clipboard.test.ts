import { setStringAsync } from 'expo-clipboard';

import { copyText } from '@/services/device/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe('copyText on a phone', () => {
  it.each([true, false])("passes on the clipboard's answer of %s", async (answer) => {
    setStringAsync.mockResolvedValue(answer);
    expect(await copyText('a² + b²')).toBe(answer);
    expect(setStringAsync).toHaveBeenLastCalledWith('a² + b²');
  });

  it('answers false when the clipboard throws', async () => {
    setStringAsync.mockRejectedValue(new Error('Unavailable'));
    expect(await copyText('a² + b²')).toBe(false);
  });
});
