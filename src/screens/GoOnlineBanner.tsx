import { Notice } from '@/components/shared';
import { useStore } from '@/store';

export function GoOnlineBanner() {
  const mustGoOnline = useStore((state) => state.mustGoOnline);
  if (!mustGoOnline) return null;
  return <Notice message="Please go online to confirm your subscription. Pro stays open." />;
}
