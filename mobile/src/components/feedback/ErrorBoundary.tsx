import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useColors } from '../../theme/useColors';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Reports a render error and offers to remount `children`, which returns to the first screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashFallback onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashFallback({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="construct-outline"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        actionLabel={t('errors.crash.restart')}
        onAction={onRestart}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
