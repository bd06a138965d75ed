import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldNote, Rows } from '../../../components/common';
import type { Form } from '../../../components/form/useForm';
import type { Newcomer } from '../../../domain/community/checks';
import { t } from '../../../i18n';
import { arrange } from '../../../theme';
import { CheckRow } from '../components/CheckRow';
import { NicknameField } from '../components/fields';
import { RuleList } from '../components/RuleList';

export const BLANK_NEWCOMER: Newcomer = { nickname: '', acceptsRules: false };

export function NewcomerFields({ form }: { form: Form<Newcomer> }): ReactNode {
  const { acceptsRules } = form.values;
  return (
    <>
      <NicknameField {...form.field('nickname')} />
      <View style={arrange.tightStack}>
        <Rows>
          <RuleList />
          <CheckRow
            title={t('community.rules.accept')}
            checked={acceptsRules}
            onPress={() => form.set({ acceptsRules: !acceptsRules })}
          />
        </Rows>
        <FieldNote error={form.errorOf('acceptsRules')} />
      </View>
    </>
  );
}
