import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { t } from '../../lib/i18n/i18n';
import { NewerSchemaError } from '../../lib/storage/versionedDocument';

interface AppErrorBoundaryState {
  cause: 'renderError' | 'newerData' | null;
}

export class AppErrorBoundary extends Component<{ children: ReactNode }, AppErrorBoundaryState> {
  state: AppErrorBoundaryState = { cause: null };

  static getDerivedStateFromError(error: unknown): AppErrorBoundaryState {
    return { cause: error instanceof NewerSchemaError ? 'newerData' : 'renderError' };
  }

  render() {
    const { cause } = this.state;
    if (!cause) return this.props.children;
    const reopenAction = { label: t('session.reopen'), onPress: () => this.setState({ cause: null }) };
    return (
      <Screen title={t('session.appName')} hasLargeTitle>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t(`session.${cause}.title`)}
          detail={t(`session.${cause}.detail`)}
          action={cause === 'renderError' ? reopenAction : undefined}
        />
      </Screen>
    );
  }
}
