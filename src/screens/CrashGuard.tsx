import { useNavigation, useRoute } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/shared';
import { useReportMistake } from '@/hooks/useReportMistake';
import { findListing } from '@/services/content';

const CAUSE_LIMIT = 300;

function CrashedScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const reportMistake = useReportMistake();
  const topic = params && 'id' in params ? findListing(String(params.id)) : undefined;
  const item = `The ${name} screen stopped: ${String(error).slice(0, CAUSE_LIMIT)}`;
  const canGoBack = navigation.canGoBack();
  return (
    <Screen title="Sorry" hideBack>
      <EmptyState
        icon={CircleAlert}
        title="This screen stopped working"
        message="Your notes, favourites and results are safe."
      >
        {canGoBack && <Button label="Go back" onPress={navigation.goBack} />}
        <Button kind={canGoBack ? 'secondary' : 'primary'} label="Try again" onPress={onRetry} />
        <Button
          kind="quiet"
          label="Report the problem"
          onPress={() => reportMistake({ topic, item })}
        />
      </EmptyState>
    </Screen>
  );
}

/** Keeps one screen's crash from taking the app with it. */
export class CrashGuard extends Component<{ children: ReactNode }> {
  override state: { crash: { error: unknown } | null } = { crash: null };

  static getDerivedStateFromError(error: unknown) {
    return { crash: { error } };
  }

  override render() {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <CrashedScreen error={crash.error} onRetry={() => this.setState({ crash: null })} />;
  }
}
