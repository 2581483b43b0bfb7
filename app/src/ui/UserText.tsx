import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { passagesOf } from './passages';

const LETTERING = /^(color|font|letterSpacing|lineHeight|text|includeFontPadding|userSelect)/;

function partOf(style: TextStyle, part: 'lettering' | 'box'): TextStyle {
  return Object.fromEntries(
    Object.entries(style).filter(([name]) => LETTERING.test(name) === (part === 'lettering')),
  );
}

/**
 * Paper's Text for words that the user wrote: each paragraph is set from the side on which its
 * script begins. Nest React Native's own Text in it, since Paper's would set the direction again.
 */
export function UserText({ children, style, ...props }: ComponentProps<typeof Text>): ReactElement {
  const passages = passagesOf(children).slice(0, props.numberOfLines || undefined);
  if (passages.length === 1) {
    return (
      <Text {...props} style={[styles[passages[0]!.direction], style]}>
        {children}
      </Text>
    );
  }
  // A phone aligns a whole Text one way, so each passage gets its own, and a share of the lines.
  const { numberOfLines, testID, onLayout, ...shared } = props;
  const flat = StyleSheet.flatten(style) ?? {};
  return (
    <View testID={testID} style={partOf(flat, 'box')} onLayout={onLayout}>
      {passages.map(({ direction, content }, at) => (
        <Text
          key={at}
          {...shared}
          numberOfLines={numberOfLines && Math.ceil((numberOfLines - at) / passages.length)}
          style={[styles[direction], partOf(flat, 'lettering')]}>
          {content}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
