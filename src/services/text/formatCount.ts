/** Groups thousands the British way, whatever the device's locale, to match the app's English. */
export const formatCount = (count: number) => count.toLocaleString('en-GB');
