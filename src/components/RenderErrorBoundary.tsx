import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';

function RenderError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-screen px-gutter">
      <EmptyState
        icon="alert-circle-outline"
        iconTone="fault"
        title={t('onboarding.renderError.title')}
        message={t('onboarding.renderError.message')}
        actions={[{ label: t('common.retry'), onPress: onRetry }]}
      />
    </View>
  );
}

/** An uncaught render error would end the process, and with it polling and auto-recovery. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderError onRetry={() => this.setState({ hasError: false })} />;
  }
}
