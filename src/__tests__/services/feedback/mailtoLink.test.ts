import { URL } from 'node:url';

import fc from 'fast-check';

import { BLANK_DRAFT, writeMail } from '@/services/feedback';
import { mailtoLink } from '@/services/feedback/mailtoLink';

// RFC 6068, section 2: a header's value is made of `qchar`s. "+" is left out, as section 5 allows.
const QCHARS = "(?:[\\w.~!$'()*,;:@-]|%[0-9A-F]{2})*";
const GRAMMAR = new RegExp(`^mailto:${QCHARS}\\?subject=${QCHARS}&body=${QCHARS}$`);

const AWKWARD = [
  'x = 2 & y + 1 > 50% #3?',
  '\n&bcc=someone@example.com\n',
  '?cc=someone@example.com',
  '%0D%0ABcc:%20someone@example.com',
  'ما هو الجذر التربيعي؟',
  '👩‍👩‍👧',
  '\uD83D',
  '\uDE00',
  '\r\n',
  '\r',
  '\n',
  ' ',
];
const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((unit) => String.fromCharCode(unit));
const anyText = fc.string({
  unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary' }), fc.string(), codeUnit),
  maxLength: 60,
  size: 'max',
});
const lines = (text) => text.split(/\r\n|\r|\n/);

describe('mailtoLink', () => {
  it('writes spaces as %20 and line breaks as %0D%0A', () => {
    const mail = { recipient: 'a+b@example.com', subject: 'A b', body: '1 + 1\n2\r\n3\r4' };
    expect(mailtoLink(mail)).toBe(
      'mailto:a%2Bb@example.com?subject=A%20b&body=1%20%2B%201%0D%0A2%0D%0A3%0D%0A4'
    );
  });

  it("carries any message through Node's URL parser, and adds no recipient or header", () => {
    const survives = fc.property(anyText, anyText, (message, topicTitle) => {
      const mail = writeMail({ ...BLANK_DRAFT, message, includeAppDetails: false });
      const { subject } = writeMail({
        ...BLANK_DRAFT,
        context: { topicTitle, contentVersion: '1' },
      });
      const link = mailtoLink({ ...mail, subject });
      const { pathname, searchParams, hash } = new URL(link);

      expect(link).toMatch(GRAMMAR);
      expect([pathname, hash]).toEqual([mail.recipient, '']);
      expect([...searchParams.keys()]).toEqual(['subject', 'body']);
      expect(searchParams.get('subject')).toBe(subject);
      expect(subject).not.toMatch(/[\r\n]/);
      expect(searchParams.get('body').split('\r\n')).toEqual(lines(message.toWellFormed()));
    });
    fc.assert(survives, {
      seed: 6068,
      numRuns: 1000,
      examples: AWKWARD.map((text) => [text, text]),
    });
  });
});
