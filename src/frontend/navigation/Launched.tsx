import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { Launch } from '../hooks/useLaunch';
import { RuntimeContext } from '../hooks/useRuntime';
import { RecoveryScreen } from '../screens/settings/RecoveryScreen';
import type { Services } from '../services/types';
import { Shell } from './Shell';

interface LaunchedProps {
  services: Services;
  launch: Launch;
  relaunch: () => void;
}

/** The app, or the recovery screen when its data does not open or brings down more than one screen. */
export function Launched({ services, launch, relaunch }: LaunchedProps): ReactNode {
  if ('failure' in launch) return <RecoveryScreen {...launch} services={services} relaunch={relaunch} />;
  return (
    <ErrorBoundary
      resetKeys={[launch]}
      onError={launch.runtime.stop}
      fallbackRender={({ error }) => (
        <RecoveryScreen failure={error} services={services} relaunch={relaunch} />
      )}
    >
      <RuntimeContext value={launch.runtime}>
        <Shell />
      </RuntimeContext>
    </ErrorBoundary>
  );
}
