import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { type TextInputProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';

import { IconButton } from '../controls/icon-button';
import { Icon } from '../icon';
import { TextInput } from './text-input';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const { placeholder, value, onChangeText } = inputProps;
  const { formatMessage } = useI18n();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        enterKeyHint="search"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={CircleX}
          label={formatMessage('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 14,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surface,
  },
  focused: { outlineColor: theme.colors.accent, outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
  input: { flex: 1, minHeight: theme.sizes.touchTarget },
}));
