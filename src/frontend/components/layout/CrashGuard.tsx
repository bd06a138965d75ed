import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { t } from '../../i18n';
import { BlankSlate } from '../common';

function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <BlankSlate
      icon="warning-outline"
      title={t('common.crash.title')}
      body={t('common.crash.body')}
      action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
    />
  );
}

/** Keeps a crash inside one screen. */
export function CrashGuard({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashNotice}>{children}</ErrorBoundary>;
}
