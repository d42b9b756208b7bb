export { BLANK_DRAFT, emptied, hasWords, isAbout, reportTitle, withReport } from './draft';
export { handOverMail } from './handOverMail';
export { checkMessage, MAX_MESSAGE_LENGTH, type MessageCheck } from './message';
export { CATEGORY_LABELS, mailAsText, writeMail } from './writeMail';
