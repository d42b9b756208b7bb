import { StackActions, useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';

import { Button, EmptyState, Screen } from '@/components/shared';

export function NotFoundScreen() {
  const navigation = useNavigation();
  const browse = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Topics' }));
  return (
    <Screen title="Not found">
      <EmptyState
        icon={Search}
        title="Nothing at this link"
        message="The link may be mistyped, or its topic may have been withdrawn."
      >
        <Button label="Browse topics" onPress={browse} />
      </EmptyState>
    </Screen>
  );
}
