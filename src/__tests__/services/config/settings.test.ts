import { appSettingsSchema, readSettings } from '@/services/config/settings';

const read = (environment) => readSettings(appSettingsSchema, environment);

describe('settings', () => {
  it('uses placeholders where a setting is missing or blank', () => {
    expect(read({ EXPO_PUBLIC_TERMS_URL: ' ' })).toMatchObject({
      EXPO_PUBLIC_FEEDBACK_ADDRESS: 'feedback@example.com',
      EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
    });
  });

  it('ignores stray spaces, line ends and a repeated product id', () => {
    expect(
      read({
        EXPO_PUBLIC_FEEDBACK_ADDRESS: ' Help+app@maths.test\r\n',
        EXPO_PUBLIC_PRODUCT_IDS: 'pro.monthly , pro_yearly,pro.monthly',
      })
    ).toMatchObject({
      EXPO_PUBLIC_FEEDBACK_ADDRESS: 'Help+app@maths.test',
      EXPO_PUBLIC_PRODUCT_IDS: ['pro.monthly', 'pro_yearly'],
    });
  });

  it.each([
    'help',
    'help@maths',
    'a@maths.test,b@maths.test',
    'a@maths.test?bcc=b@maths.test',
    'a@maths.test\r\nBcc: b@maths.test',
    'a%0Ab@maths.test',
    'Help <a@maths.test>',
    `${'a'.repeat(250)}@maths.test`,
  ])('refuses the address %j', (address) => {
    expect(() => read({ EXPO_PUBLIC_FEEDBACK_ADDRESS: address })).toThrow(
      'EXPO_PUBLIC_FEEDBACK_ADDRESS must be'
    );
  });

  it.each(['http://maths.test', 'maths.test', 'javascript:void(0)', 'https://a@maths.test'])(
    'refuses the link %s',
    (link) => {
      expect(() => read({ EXPO_PUBLIC_PRIVACY_URL: link })).toThrow(
        'EXPO_PUBLIC_PRIVACY_URL must be an https:// link.'
      );
    }
  );

  it('names every invalid setting at once', () => {
    expect(() => read({ EXPO_PUBLIC_TERMS_URL: 'x', EXPO_PUBLIC_PRODUCT_IDS: 'a,,b' })).toThrow(
      /TERMS_URL.*\n.*PRODUCT_IDS/
    );
  });
});
