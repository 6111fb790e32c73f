import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppData } from '@data/appData';
import { Column } from '@ui/shared/components/Flex';
import { StateView } from '@ui/shared/components/StateView';
import { SPACING } from '@ui/shared/theme/metrics';

type ErrorBoundaryState = { hasFailed: boolean };

/** Replaces a crashed interface with a retry. React itself logs the error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <CrashView onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashView({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { queryClient } = useAppData();

  // If a cached response caused the crash, it would cause it again after every restart.
  function retryWithoutCache(): void {
    void queryClient.resetQueries();
    onRetry();
  }

  return (
    <Column fill justify="center" style={styles.container}>
      <StateView
        icon="alert-circle-outline"
        title={t('connection.crashed')}
        message={t('connection.crashedHint')}
        action={{ label: t('common.tryAgain'), onPress: retryWithoutCache }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.lg },
});
