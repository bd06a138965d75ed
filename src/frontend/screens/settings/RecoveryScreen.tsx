import type { ReactNode } from 'react';
import { View } from 'react-native';
import { unreadableData } from '../../application/backup/dataHolder';
import { shareRawData } from '../../application/backup/shareRawData';
import { Banner, BlankSlate, Row, Rows } from '../../components/common';
import { Mark } from '../../components/common/Mark';
import { announce } from '../../components/feedback/snack';
import { Snackbar } from '../../components/feedback/Snackbar';
import { Body, Header } from '../../components/layout';
import { t } from '../../i18n';
import type { Services } from '../../services/types';
import { UnreadableStore } from '../../services/types/repository';
import { arrange } from '../../theme';
import { EraseRow } from './backup/EraseRow';
import { RestoreRow } from './backup/RestoreRow';
import { ContactRow } from './components/ContactRow';

interface RecoveryScreenProps {
  services: Services;
  failure: unknown;
  wasRetried?: boolean;
  relaunch: () => void;
}

/** Stands in for the whole app when the stored data does not open. It writes only when told to. */
export function RecoveryScreen({ services, failure, wasRetried, relaunch }: RecoveryScreenProps): ReactNode {
  const reason = failure instanceof UnreadableStore ? failure.reason : 'damaged';
  const data = unreadableData(services);
  const { contact } = services.about;
  return (
    <View style={arrange.fill}>
      <Header large title={t('common.appName')} leading={<Mark size={26} />} />
      <Body>
        {wasRetried && <Banner isFault icon="alert-circle" text={t('settings.recovery.stillFailing')} />}
        <BlankSlate
          icon={reason === 'newer' ? 'arrow-up-circle-outline' : 'warning-outline'}
          title={t(`settings.recovery.${reason}.title`)}
          body={t(`settings.recovery.${reason}.body`)}
          action={{ label: t('common.retry'), onPress: relaunch }}
        />
        <Rows>
          <Row
            icon="share-outline"
            title={t('settings.recovery.raw')}
            detail={t('settings.recovery.rawAbout')}
            chevron
            onPress={() => void shareRawData(services).catch(() => announce(t('settings.backup.failed')))}
          />
          <RestoreRow data={data} onRestored={relaunch} />
          {contact && <ContactRow contact={contact} openLink={services.openLink} />}
          <EraseRow data={data} onErased={relaunch} />
        </Rows>
      </Body>
      <Snackbar besidePlus={false} />
    </View>
  );
}
