import { Platform } from 'react-native';

import { appConfig } from '@/services/config';
import type { FeedbackCategory, FeedbackDraft, Mail, ReportContext } from '@/types/feedback';

const APP_NAME = 'Maths Tutor Reference';
const PLATFORM_NAME = { ios: 'iOS', android: 'Android', default: 'Web' };

export const CATEGORY_LABELS: Record<FeedbackCategory, string> = {
  question: 'Question',
  problem: 'Problem',
  feedback: 'Feedback',
};

/** Half a surrogate pair has no UTF-8 form: it would break the link and the native bridge. */
function replaceBrokenPairs(text: string): string {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (match) =>
    match.length === 2 ? match : '\uFFFD'
  );
}

/** The lines that tell the makers what a report is about. */
function contextLines(context: ReportContext): string[] {
  const { topicId, topicTitle, item, formula, contentVersion } = context;
  const topic = topicTitle && topicId ? `${topicTitle} (${topicId})` : (topicTitle ?? topicId);
  return Object.entries({
    Topic: topic,
    Item: item,
    Formula: formula,
    'Content version': contentVersion,
  }).flatMap(([label, value]) => (value ? [`${label}: ${value}`] : []));
}

/** All that the "app version and platform" switch adds. */
function appDetailLines(): string[] {
  return [`App version: ${appConfig.version}`, `Platform: ${Platform.select(PLATFORM_NAME)}`];
}

/** The one source of the mail: the preview, the composer, the link and the copy all show this. */
export function writeMail({ category, message, context, includeAppDetails }: FeedbackDraft): Mail {
  const about = context?.topicTitle ? ` (${context.topicTitle})` : '';
  const subject = `${APP_NAME}: ${CATEGORY_LABELS[category]}${about}`.replace(/\s+/g, ' ');
  const footer = [
    ...(context ? contextLines(context) : []),
    ...(includeAppDetails ? appDetailLines() : []),
  ];
  const body = footer.length > 0 ? [message, '', '---', ...footer].join('\n') : message;
  return {
    recipient: appConfig.feedbackAddress,
    subject: replaceBrokenPairs(subject),
    body: replaceBrokenPairs(body),
  };
}

/** The whole mail as one text, for pasting into any mail service. */
export function mailAsText({ recipient, subject, body }: Mail): string {
  return `To: ${recipient}\nSubject: ${subject}\n\n${body}`;
}
