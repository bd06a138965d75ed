import type { ReactNode } from 'react';
import { Icon, Row } from '../../../components/common';
import { announce } from '../../../components/feedback/snack';
import { t } from '../../../i18n';
import type { Services } from '../../../services/types';

export function ContactRow({
  contact,
  openLink,
}: { contact: string } & Pick<Services, 'openLink'>): ReactNode {
  const link = /^https?:/i.test(contact) ? contact : `mailto:${contact}`;
  return (
    <Row
      role="link"
      icon="mail-outline"
      title={t('settings.about.contact')}
      detail={contact}
      value={<Icon name="open-outline" size={18} color="muted" />}
      onPress={() =>
        void openLink(link).catch(() => announce(t('settings.about.contactFailed', { contact })))
      }
    />
  );
}
