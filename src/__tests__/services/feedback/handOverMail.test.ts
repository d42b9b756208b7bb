import { Platform } from 'react-native';

import { handOverMail } from '@/services/feedback';

import { mailDevice } from '../../support/fakes/mail';

const mail = { recipient: 'a@example.com', subject: 'Hi there', body: 'x = 2 & y\n<b>+</b>' };
const LINK =
  'mailto:a@example.com?subject=Hi%20there&body=x%20%3D%202%20%26%20y%0D%0A%3Cb%3E%2B%3C%2Fb%3E';
const COMPOSED = {
  recipients: [mail.recipient],
  subject: mail.subject,
  body: mail.body,
  isHtml: false,
};

const onEitherPhone = (...row) => [
  ['ios', ...row],
  ['android', ...row],
];

afterEach(() => jest.restoreAllMocks());

describe('handOverMail', () => {
  it.each([
    // platform, available, composer's status, link, outcome, routes tried
    ['ios', true, 'sent', 'opens', 'sent', ['composer']],
    ['ios', true, 'saved', 'opens', 'saved', ['composer']],
    ['ios', true, 'cancelled', 'opens', 'cancelled', ['composer']],
    ['ios', true, 'undetermined', 'opens', 'opened', ['composer']],
    ['android', true, 'sent', 'opens', 'opened', ['composer']],
    ['android', true, 'cancelled', 'opens', 'cancelled', ['composer']],
    ...onEitherPhone(true, 'rejects', 'opens', 'opened', ['composer', 'link']),
    ...onEitherPhone(true, 'rejects', 'rejects', 'unavailable', ['composer', 'link']),
    ...onEitherPhone(false, 'sent', 'opens', 'opened', ['link']),
    ...onEitherPhone(false, 'sent', 'rejects', 'unavailable', ['link']),
    ...onEitherPhone('rejects', 'sent', 'opens', 'opened', ['link']),
    ...onEitherPhone('rejects', 'sent', 'rejects', 'unavailable', ['link']),
    ['web', true, 'undetermined', 'opens', 'requested', ['link']],
    ['web', true, 'undetermined', 'rejects', 'unavailable', ['link']],
  ])(
    'on %s, available: %s, composer: %s, link: %s, gives "%s"',
    async (platform, available, status, link, outcome, routes) => {
      jest.replaceProperty(Platform, 'OS', platform);
      const { compose, openLink } = mailDevice({ available, status, link });

      expect(await handOverMail(mail, new AbortController().signal)).toBe(outcome);
      expect(compose.mock.calls).toEqual(routes.includes('composer') ? [[COMPOSED]] : []);
      expect(openLink.mock.calls).toEqual(routes.includes('link') ? [[LINK]] : []);
    }
  );

  it('opens the link within the tap on the web', () => {
    jest.replaceProperty(Platform, 'OS', 'web');
    const { openLink } = mailDevice();
    handOverMail(mail, new AbortController().signal);
    expect(openLink).toHaveBeenCalledWith(LINK);
  });

  it('opens nothing once the student has moved on', async () => {
    const { compose, openLink } = mailDevice();
    const attempt = new AbortController();
    const outcome = handOverMail(mail, attempt.signal);
    attempt.abort();

    expect(await outcome).toBe('cancelled');
    expect(compose).not.toHaveBeenCalled();
    expect(openLink).not.toHaveBeenCalled();
  });
});
