import { type ReactNode, useEffect } from 'react';
import { dropToken } from '../../application/community/forgetCommunity';
import { memberOf } from '../../application/selectors/community';
import { announce } from '../../components/feedback/snack';
import { MS_IN_MINUTE } from '../../domain/calendar/wallClock';
import { useRuntime } from '../../hooks/useRuntime';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { onDemand } from './onDemand';

const OwnRecordSync = onDemand('OwnRecordSync', null);

/** Lives as long as the tabs do, so that Respect rises on Home without a visit to Community. */
export function MemberUpkeep(): ReactNode {
  const { store, services } = useRuntime();
  const memberId = useSelect((state) => memberOf(state)?.id);

  useEffect(() => {
    // The iOS keychain outlives a reinstall.
    if (!memberOf(store.getState())) void dropToken(services);
    return store.onAction((_after, _before, { type }) => {
      if (type === 'community/lapse') announce(t('refusals.signInEnded'));
    });
  }, [store, services]);

  return memberId ? <OwnRecordSync key={memberId} staleTime={MS_IN_MINUTE} /> : null;
}
