import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { arrange, extent, radius, space, tone } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  return (
    <View style={[arrange.row, styles.box]}>
      <Icon name="search-outline" size={18} color="muted" />
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[arrange.fill, styles.input]}
      />
      {value !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon="close-circle"
          color="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: space.md, borderRadius: radius.control, backgroundColor: tone.raised },
  input: { minHeight: extent.touch },
});
