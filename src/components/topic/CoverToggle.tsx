import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { Button, IconButton } from '@/components/shared';

interface Props {
  covered: boolean;
  onChange: (covered: boolean) => void;
  iconOnly?: boolean;
}

export function CoverToggle({ covered, onChange, iconOnly }: Props) {
  const [label, icon] = covered ? ['Show formulas', Eye] : ['Cover formulas', EyeOff];
  const onPress = () => onChange(!covered);
  if (iconOnly) return <IconButton label={label} shape={icon} onPress={onPress} />;
  return <Button kind="secondary" label={label} icon={icon} onPress={onPress} />;
}
