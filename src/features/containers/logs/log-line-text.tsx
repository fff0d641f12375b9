import type { LogLine } from '@media-control/services/model/container-host';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Text, type TextProps } from '@/ui/components/text';

import { parseLogSpans } from './log-text';

interface LogLineTextProps extends Pick<TextProps, 'numberOfLines' | 'selectable'> {
  line: LogLine;
  /** Its matches are highlighted. */
  query?: string;
  hasTimestamp?: boolean;
}

export function LogLineText({ line, query, hasTimestamp = false, ...textProps }: LogLineTextProps): ReactNode {
  return (
    <Text variant="code" {...textProps} style={styles.line}>
      {hasTimestamp && line.loggedAtMs !== undefined && (
        <Text variant="code" color="textSecondary">{`${lightFormat(line.loggedAtMs, 'HH:mm:ss')} `}</Text>
      )}
      {parseLogSpans(line.text, query).map(({ text, color, isBold, isMatch }, index) => (
        <Text
          key={index}
          variant={isBold ? 'codeStrong' : 'code'}
          color={isMatch ? 'onAccent' : color}
          style={isMatch && styles.match}
        >
          {text}
        </Text>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { minHeight: theme.typography.code.lineHeight, paddingVertical: theme.spacing.xxs },
  match: { backgroundColor: theme.colors.accent },
}));
