import { Component, type PropsWithChildren } from 'react';
import { Translation } from 'react-i18next';
import { ErrorState } from './QueryView';
import { Screen, ScrollBody } from './Screen';

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen hasPattern>
        <ScrollBody>
          <Translation>
            {(t) => (
              <ErrorState
                title={t('common.errors.crashTitle')}
                onRetry={() => this.setState({ hasFailed: false })}
              />
            )}
          </Translation>
        </ScrollBody>
      </Screen>
    );
  }
}
