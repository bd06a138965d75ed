import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../../../components/common';
import { ConfirmSheet } from '../../../components/sheets';
import { t } from '../../../i18n';

interface DeleteButtonProps {
  subject: 'entry' | 'exercise' | 'template' | 'summary';
  name?: string;
  onDelete: () => void;
}

/** Asks first, then returns to the tabs. */
export function DeleteButton({ subject, name = '', onDelete }: DeleteButtonProps): ReactNode {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  function leaveAndDelete(): void {
    setIsAsking(false);
    navigation.dispatch(StackActions.popTo('Tabs'));
    onDelete();
  }

  return (
    <>
      <IconButton
        look="outlined"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t(`body.${subject}.delete.title`, { name })}
          body={t(`body.${subject}.delete.body`)}
          confirm={{ label: t(`body.${subject}.delete.confirm`), onPress: leaveAndDelete }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
