import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportError } from '../services/device/crash-reports';
import { i18n } from '../services/i18n';
import { dropAnswers } from '../services/query-client';
import { colors } from '../styles';
import { EmptyState } from './ui';

interface State {
  failed: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    void reportError(error);
  }

  private readonly retry = (): void => {
    dropAnswers();
    this.setState({ failed: false });
  };

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <View style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          title={i18n.t('account.crash.title')}
          message={i18n.t('account.crash.message')}
          action={{
            label: i18n.t('common.retry'),
            onPress: this.retry,
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
