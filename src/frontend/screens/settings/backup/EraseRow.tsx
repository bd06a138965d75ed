import { type ReactNode, useState } from 'react';
import type { DataHolder } from '../../../application/backup/dataHolder';
import { Banner, Row, Rows } from '../../../components/common';
import { announce } from '../../../components/feedback/snack';
import { ConfirmSheet } from '../../../components/sheets';
import { t } from '../../../i18n';

export function EraseRow({ data, onErased }: { data: DataHolder; onErased?: () => void }): ReactNode {
  const [stage, setStage] = useState<'asking' | 'erasing' | 'failed'>();

  function finish(): void {
    setStage(undefined);
    announce(t('settings.erase.done'));
    onErased?.();
  }

  function erase(): void {
    setStage('erasing');
    data.eraseAll().then(finish, () => setStage('failed'));
  }

  return (
    <>
      <Row
        icon="trash-outline"
        title={t('settings.erase.name')}
        titleColor="bad"
        onPress={() => setStage('asking')}
      />
      {stage && (
        <ConfirmSheet
          title={t('settings.erase.ask')}
          body={t('settings.erase.body')}
          confirm={{ label: t('settings.erase.confirm'), busy: stage === 'erasing', onPress: erase }}
          onClose={() => stage !== 'erasing' && setStage(undefined)}
        >
          {stage === 'failed' && <Banner isFault icon="alert-circle" text={t('settings.erase.failed')} />}
          <Rows>
            <Row
              icon="close-circle-outline"
              title={t('settings.erase.goes')}
              titleColor="bad"
              detail={t('settings.erase.goesAbout')}
            />
            <Row
              icon="checkmark-circle-outline"
              title={t('settings.erase.stays')}
              titleColor="good"
              detail={t('settings.erase.staysAbout')}
            />
          </Rows>
        </ConfirmSheet>
      )}
    </>
  );
}
