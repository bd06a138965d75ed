import type { ReactNode } from 'react';
import { Banner, Icon, Row, Rows, Section } from '../../../components/common';
import { announce } from '../../../components/feedback/snack';
import { useAlertsDenied } from '../../../hooks/useAlertsDenied';
import { useSend, useServices } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { SwitchRow } from './SwitchRow';

const KINDS = [
  { kind: 'habits', icon: 'flame-outline' },
  { kind: 'tasks', icon: 'checkbox-outline' },
] as const;

const visit = (openPage: () => Promise<void>): void =>
  void openPage().catch(() => announce(t('settings.reminders.pageFailed')));

export function RemindersSection(): ReactNode {
  const send = useSend();
  const { openNotifications, openExactAlarms } = useServices().systemPages;
  const reminders = useSelect(({ profile }) => profile.reminders);
  const isDenied = useAlertsDenied();
  return (
    <Section title={t('settings.reminders.title')}>
      {isDenied && (
        <Banner
          isFault
          icon="notifications-off"
          text={t('settings.reminders.denied')}
          action={{ label: t('settings.reminders.allow'), onPress: () => visit(openNotifications) }}
        />
      )}
      <Rows>
        {KINDS.map(({ kind, icon }) => (
          <SwitchRow
            key={kind}
            icon={icon}
            title={t(`settings.reminders.${kind}.name`)}
            detail={t(`settings.reminders.${kind}.about`)}
            isOn={reminders[kind]}
            onChange={(isOn) =>
              send({ type: 'profile/setPreferences', changes: { reminders: { ...reminders, [kind]: isOn } } })
            }
          />
        ))}
        {openExactAlarms && (
          <Row
            icon="alarm-outline"
            title={t('settings.reminders.exact')}
            detail={t('settings.reminders.exactAbout')}
            value={<Icon name="open-outline" size={18} color="muted" />}
            onPress={() => visit(openExactAlarms)}
          />
        )}
      </Rows>
    </Section>
  );
}
