import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { t } from '../../i18n';
import { arrange } from '../../theme';
import { Button, type ButtonProps } from '../common';
import { FormBody } from '../layout/Body';
import { Screen, type ScreenProps } from '../layout/Screen';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface FormScreenProps extends Omit<ScreenProps, 'actions'> {
  isDirty: boolean;
  /** Returns whether it saved, and then the screen closes. */
  onSave: () => boolean | Promise<boolean>;
  saveButton?: Partial<ButtonProps>;
}

// A back button, the swipe on iOS and a tapped notification. `popTo`, as after a delete, is not held up.
const WAYS_BACK = ['GO_BACK', 'POP', 'NAVIGATE'];

/** An editor with a Save button, which asks before unsaved changes are left behind. */
export function FormScreen({ isDirty, onSave, saveButton, children, ...screen }: FormScreenProps): ReactNode {
  const navigation = useNavigation();
  const isSaving = useRef(false);
  const [heldBack, setHeldBack] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isSaving.current || !WAYS_BACK.includes(action.type)) navigation.dispatch(action);
    else setHeldBack(action);
  });

  async function saveAndClose(): Promise<void> {
    // A second tap must not save a second record.
    if (isSaving.current) return;
    isSaving.current = true;
    const saved = onSave();
    isSaving.current = typeof saved === 'boolean' ? saved : await saved;
    if (isSaving.current && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      {...screen}
      actions={
        <Button label={t('common.save')} {...saveButton} onPress={saveAndClose} style={arrange.fill} />
      }
    >
      <FormBody>{children}</FormBody>
      {heldBack && (
        <ConfirmSheet
          title={t('common.discard.title')}
          body={t('common.discard.body')}
          confirm={{ label: t('common.discard.confirm'), onPress: () => navigation.dispatch(heldBack) }}
          cancelLabel={t('common.discard.keep')}
          onClose={() => setHeldBack(undefined)}
        />
      )}
    </Screen>
  );
}
