import { type NativeStackNavigationOptions, useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { Text } from '@/ui/components/text';
import { DismissalContext } from '@/ui/navigation/dismissal-context';
import { HeaderTitle } from '@/ui/navigation/header-title';
import { spacing } from '@/ui/theme/tokens';

interface HeaderProps {
  options: NativeStackNavigationOptions;
}

function BackButton({ options }: HeaderProps): ReactNode {
  const { formatMessage } = useI18n();
  const router = useRouter();

  return (
    <IconButton
      icon={ChevronLeft}
      label={formatMessage('common.back')}
      variant={options.headerUserInterfaceStyle === 'dark' ? 'artwork' : undefined}
      onPress={() => router.back()}
    />
  );
}

function Title({ options }: HeaderProps): ReactNode {
  const { title = '', headerTitle = title } = options;

  if (typeof headerTitle === 'function') {
    return headerTitle({ children: title });
  }
  if (options.headerLargeTitleEnabled) {
    return (
      <Text role="heading" variant="largeTitle" numberOfLines={1} allowFontScaling={false}>
        {headerTitle}
      </Text>
    );
  }
  return headerTitle !== '' && <HeaderTitle title={headerTitle} />;
}

export function PreviewHeader({ options }: HeaderProps): ReactNode {
  const canGoBack = use(DismissalContext) === 'back' && options.headerBackVisible !== false;
  const paddingTop = Math.max(useSafeAreaInsets().top + spacing.xs, spacing.lg);
  const leading = options.headerLeft?.({ canGoBack }) ?? (canGoBack && <BackButton options={options} />);

  return (
    <View
      style={[styles.bar, options.headerTransparent === true && styles.floating, options.headerStyle, { paddingTop }]}
    >
      {options.headerLargeTitleEnabled ? leading : <View style={styles.leading}>{leading}</View>}
      <View style={styles.title}>
        <Title options={options} />
      </View>
      <View style={styles.trailing}>{options.headerRight?.({ canGoBack })}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => {
  const side = {
    flex: 1,
    flexDirection: 'row',
    minHeight: theme.sizes.touchTarget,
    _web: { minWidth: 'fit-content' },
  } as const;

  return {
    bar: {
      zIndex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing.sm,
      paddingHorizontal: theme.screenInset,
      paddingBottom: 6,
    },
    floating: { position: 'absolute', top: 0, left: 0, right: 0 },
    leading: side,
    title: { flexShrink: 1 },
    trailing: { ...side, justifyContent: 'flex-end' },
  };
});
