import type { ReactNode } from 'react';
import { Banner } from '../../components/common';
import type { Profile } from '../../domain/profile/profile';
import { useAlertsDenied } from '../../hooks/useAlertsDenied';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';

/** Says why reminders of this kind will not ring, when they will not. */
export function SilenceWarning({ kind }: { kind: keyof Profile['reminders'] }): ReactNode {
  const isDenied = useAlertsDenied();
  const isSwitchedOn = useSelect(({ profile }) => profile.reminders[kind]);
  if (isSwitchedOn && !isDenied) return null;
  return (
    <Banner
      icon="notifications-off-outline"
      text={t(isDenied ? 'common.alertsDenied' : 'common.remindersOff')}
    />
  );
}
