import type { ReactNode } from 'react';
import { closeAccount, signOut } from '../../../application/community/account';
import { announce } from '../../../components/feedback/snack';
import { ConfirmSheet } from '../../../components/sheets';
import { t } from '../../../i18n';
import { Obstacle } from '../components/Obstacle';
import { useErrand } from '../hooks/useErrand';
import { useOnline } from '../hooks/useOnline';

const WAYS_OUT = {
  signOut: { leave: signOut, needsServer: false },
  close: { leave: closeAccount, needsServer: true },
};

type WayOut = keyof typeof WAYS_OUT;

/** Says what goes and what stays before signing out or deleting the account. */
export function LeaveSheet({ way, onClose }: { way: WayOut; onClose: () => void }): ReactNode {
  const { leave, needsServer } = WAYS_OUT[way];
  const errand = useErrand();
  const isOnline = useOnline();
  return (
    <ConfirmSheet
      title={t(`community.account.${way}.title`)}
      body={t(`community.account.${way}.body`)}
      confirm={{
        label: t(`community.account.${way}.confirm`),
        busy: errand.isBusy,
        disabled: needsServer && !isOnline,
        onPress: () => errand.run(leave, () => announce(t(`community.account.${way}.done`))),
      }}
      onClose={onClose}
    >
      {needsServer && <Obstacle failure={errand.failure} />}
    </ConfirmSheet>
  );
}
