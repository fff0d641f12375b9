import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '../theme/themes';

/** The default export of a `lucide-react-native/icons/<name>` module. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** Hidden from screen readers: the enclosing control or the adjacent text provides the name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useUnistyles().theme;

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} strokeWidth={strokeWidth} />
    </View>
  );
}
