import ArrowRight from 'lucide-react-native/icons/arrow-right';

import { ReportButton, TopicShortcut } from '@/components/topic';
import { listingAfter } from '@/services/content';
import type { Topic } from '@/types/topic';

/** Closes the explanation and the summary. */
export function TopicEnding({ topic }: { topic: Topic }) {
  const next = listingAfter(topic);
  return (
    <>
      {next && <TopicShortcut topic={next} reason="Next topic" icon={ArrowRight} />}
      <ReportButton topic={topic} />
    </>
  );
}
