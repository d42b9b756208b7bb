import Flag from 'lucide-react-native/icons/flag';

import { Button } from '@/components/shared';
import { useReportMistake, type ReportSubject } from '@/hooks/useReportMistake';

export function ReportButton(subject: ReportSubject) {
  const reportMistake = useReportMistake();
  return (
    <Button
      kind="quiet"
      icon={Flag}
      label="Report a mistake"
      onPress={() => reportMistake(subject)}
    />
  );
}
