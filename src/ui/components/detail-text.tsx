import type { ReactNode } from 'react';

import { useDetailFormatter } from '../use-detail-formatter';
import { Text, type TextProps } from './text';

interface DetailTextProps extends Pick<TextProps, 'color' | 'isTabular' | 'numberOfLines'> {
  details: readonly (string | undefined)[];
}

/** A caption of details. A narrow window gives each its own line, so that none breaks in the middle. */
export function DetailText({ details, color = 'textSecondary', ...textProps }: DetailTextProps): ReactNode {
  const formatDetails = useDetailFormatter();

  return (
    <Text variant="caption" color={color} {...textProps}>
      {formatDetails(details)}
    </Text>
  );
}
