import { appConfig } from '@/services/config';
import { BLANK_DRAFT, mailAsText, writeMail } from '@/services/feedback';

const draft = { ...BLANK_DRAFT, message: '  Is a² right?\n', includeAppDetails: false };

describe('writeMail', () => {
  it('holds the message as typed and nothing else when the switch is off', () => {
    expect(writeMail(draft)).toEqual({
      recipient: appConfig.feedbackAddress,
      subject: 'Maths Tutor Reference: Question',
      body: '  Is a² right?\n',
    });
  });

  it('names the topic, item, formula, versions and platform under a report', () => {
    const context = {
      topicId: 'circles',
      topicTitle: 'Circles',
      item: 'Area',
      formula: 'A = \\pi r^2',
      contentVersion: '7',
    };
    const mail = writeMail({
      category: 'problem',
      message: 'Hi',
      context,
      includeAppDetails: true,
    });

    expect(mail.subject).toBe('Maths Tutor Reference: Problem (Circles)');
    expect(mail.body.split('\n')).toEqual([
      'Hi',
      '',
      '---',
      'Topic: Circles (circles)',
      'Item: Area',
      'Formula: A = \\pi r^2',
      'Content version: 7',
      `App version: ${appConfig.version}`,
      'Platform: iOS',
    ]);
  });

  it('leaves out what a report does not have', () => {
    const context = { item: 'Search screen: out of memory', contentVersion: '7' };
    expect(writeMail({ ...draft, message: 'Hi', context }).body).toBe(
      'Hi\n\n---\nItem: Search screen: out of memory\nContent version: 7'
    );
  });

  it('keeps the subject on one line', () => {
    const context = { topicTitle: 'Sets\r\nBcc: someone@example.com', contentVersion: '7' };
    expect(writeMail({ ...draft, context }).subject).toBe(
      'Maths Tutor Reference: Question (Sets Bcc: someone@example.com)'
    );
  });

  it('replaces half a surrogate pair and spares its neighbours', () => {
    expect(writeMail({ ...draft, message: 'a\uD83D😀\uDE00b' }).body).toBe('a\uFFFD😀\uFFFDb');
  });

  it('copies as the address, the subject and the body', () => {
    expect(mailAsText({ recipient: 'a@example.com', subject: 'Hi', body: 'x\ny' })).toBe(
      'To: a@example.com\nSubject: Hi\n\nx\ny'
    );
  });
});
