import { Component, type ReactNode } from 'react';
import { Failed, Screen } from '@/components';
import { i18n } from '@/i18n';
import { forgetReadsWhere } from '@/store/readCache';

/** Keeps a screen that fails to draw from taking the whole app with it. */
export class CrashBoundary extends Component<{ back: boolean; children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  /** The likeliest cause is an answer that an older version of the app saved. */
  retry = () => {
    forgetReadsWhere(() => true);
    this.setState({ crashed: false });
  };

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen back={this.props.back} title="Kursiva">
        <Failed message={i18n.t('common.crashed')} onRetry={this.retry} />
      </Screen>
    );
  }
}
