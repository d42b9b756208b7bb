import type { Mail } from '@/types/feedback';

/** Builds an RFC 6068 link. Every value is percent-encoded, so no text can add a header. */
export function mailtoLink({ recipient, subject, body }: Mail): string {
  const address = recipient.split('@').map(encodeURIComponent).join('@');
  const lines = body.replace(/\r\n|\r|\n/g, '\r\n');
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(lines)}`;
}
