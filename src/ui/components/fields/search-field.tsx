import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { type TextInputProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';

import { IconButton } from '../controls/icon-button';
import { Spinner } from '../feedback/spinner';
import { Icon } from '../icon';
import { TextInput } from './text-input';

const ICON_SIZE = 18;

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  /** Replaces the search icon with a spinner. */
  isLoading?: boolean;
  onChangeText: (value: string) => void;
}

export function SearchField({ isLoading = false, ...inputProps }: SearchFieldProps): ReactNode {
  const { placeholder, value, onChangeText } = inputProps;
  const { formatMessage } = useI18n();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <View style={styles.icon}>
        {isLoading ? <Spinner /> : <Icon icon={Search} size={ICON_SIZE} color="textSecondary" />}
      </View>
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
  icon: { width: ICON_SIZE, alignItems: 'center' },
  input: {
    flex: 1,
    minHeight: theme.sizes.touchTarget,
    paddingVertical: theme.spacing.sm,
    paddingRight: theme.spacing.md,
  },
}));
