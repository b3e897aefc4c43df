import {Component, type ReactNode} from 'react';
import {Translation} from 'react-i18next';
import {EmptyState} from './EmptyState';

interface ErrorBoundaryProps {
  onError(): void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Restart remounts the children, which load the queue and drafts from storage again. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            actions={[
              {
                label: t('common.crash.restart'),
                icon: 'restart',
                onPress: () => this.setState({hasError: false}),
              },
            ]}
          />
        )}
      </Translation>
    );
  }
}
