import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { Mail, MailOutcome } from '@/types/feedback';

import { mailtoLink } from './mailtoLink';

const OUTCOMES: Record<MailComposerStatus, MailOutcome> = {
  [MailComposerStatus.SENT]: 'sent',
  [MailComposerStatus.SAVED]: 'saved',
  [MailComposerStatus.CANCELLED]: 'cancelled',
  [MailComposerStatus.UNDETERMINED]: 'opened',
};

/** Resolves to null when there is no composer or it fails. */
async function openComposer(mail: Mail, signal: AbortSignal): Promise<MailOutcome | null> {
  try {
    if (!(await isAvailableAsync()) || signal.aborted) return null;
    const { status } = await composeAsync({
      recipients: [mail.recipient],
      subject: mail.subject,
      body: mail.body,
      isHtml: false,
    });
    // Android answers "sent" even when its chooser was dismissed.
    return status === MailComposerStatus.SENT && Platform.OS !== 'ios'
      ? 'opened'
      : OUTCOMES[status];
  } catch {
    return null;
  }
}

/** `canOpenURL` can reject on iOS although the link would open, so the link is simply tried. */
async function openLink(mail: Mail, outcome: MailOutcome): Promise<MailOutcome> {
  try {
    await openURL(mailtoLink(mail));
    return outcome;
  } catch {
    return 'unavailable';
  }
}

/**
 * Tries the native composer, then a `mailto:` link. Never rejects, but stays pending for as long
 * as the composer does. Once `signal` is aborted, nothing more is opened.
 */
export async function handOverMail(mail: Mail, signal: AbortSignal): Promise<MailOutcome> {
  // The library's web composer writes spaces as "+", and a browser wants the link within the tap.
  if (Platform.OS === 'web') return openLink(mail, 'requested');

  const outcome = await openComposer(mail, signal);
  if (outcome) return outcome;
  return signal.aborted ? 'cancelled' : openLink(mail, 'opened');
}
