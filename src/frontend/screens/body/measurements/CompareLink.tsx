import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile, Row, Rows } from '../../../components/common';
import { newestEntries } from '../../../domain/body/measurements';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';

export function CompareLink(): ReactNode {
  const navigation = useNavigation();
  const hasTwo = useSelect(({ measurements }) => newestEntries(measurements).length > 1);
  return (
    <Rows>
      <Row
        chevron
        leading={<IconTile name="images" />}
        title={t('body.compare.title')}
        detail={t(hasTwo ? 'body.compare.hint' : 'body.compare.needsTwo')}
        onPress={() => navigation.navigate(hasTwo ? 'CompareEntries' : 'EntryEditor')}
      />
    </Rows>
  );
}
