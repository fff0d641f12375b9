import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';

import { joinDetails } from '@/i18n/join-details';

import { useIsNarrow } from '../theme/use-is-narrow';
import { Text, type TextProps } from './text';

interface DetailTextProps extends Pick<TextProps, 'color' | 'isTabular' | 'numberOfLines'> {
  details: readonly (string | undefined)[];
}

/** A caption of details. A narrow window gives each its own line, so that none breaks in the middle. */
export function DetailText({ details, color = 'textSecondary', ...textProps }: DetailTextProps): ReactNode {
  const isNarrow = useIsNarrow();

  return (
    <Text variant="caption" color={color} {...textProps}>
      {isNarrow ? compact(details).join('\n') : joinDetails(details)}
    </Text>
  );
}
