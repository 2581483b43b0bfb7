import { Component, type ReactNode } from 'react';
import { logFailure } from '@/platform/log';
import { t } from '@/strings';
import { Button } from './Button';
import { describeError } from './describeError';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface State {
  caught: { error: unknown } | null;
}

/** Keeps one screen's failure from taking the rest of the app with it. */
export class FailureGuard extends Component<{ children: ReactNode }, State> {
  override state: State = { caught: null };

  static getDerivedStateFromError(error: unknown): State {
    return { caught: { error } };
  }

  override componentDidCatch(error: unknown): void {
    logFailure('draw a screen', error);
  }

  override render(): ReactNode {
    const { caught } = this.state;
    if (!caught) return this.props.children;
    return (
      <Screen title={t('common.appName')} scroll>
        <EmptyState title={t('common.screenFailed')} message={describeError(caught.error)}>
          <Button mode="contained" onPress={() => this.setState({ caught: null })}>
            {t('common.tryAgain')}
          </Button>
        </EmptyState>
      </Screen>
    );
  }
}
