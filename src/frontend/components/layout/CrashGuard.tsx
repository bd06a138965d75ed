import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { t } from '../../i18n';
import { BlankSlate } from '../common';
import { Body } from './Body';
import { Screen } from './Screen';

function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Body>
      <BlankSlate
        icon="warning-outline"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Body>
  );
}

function FramedCrashNotice(props: FallbackProps): ReactNode {
  return (
    <Screen title={t('common.appName')}>
      <CrashNotice {...props} />
    </Screen>
  );
}

/** Keeps a crash inside one screen. A pushed screen takes its header down with it, so it gets a new way back. */
export function CrashGuard({ isPushed, children }: PropsWithChildren<{ isPushed?: boolean }>): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={isPushed ? FramedCrashNotice : CrashNotice}>{children}</ErrorBoundary>
  );
}
