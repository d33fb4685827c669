import { Text, type TextProps } from 'react-native';
import { type ColorRole, colors, fonts, textSizes } from '@/constants/theme';

type AppTextProps = TextProps & {
  /** Defaults to body. */
  size?: keyof typeof textSizes;
  /** Defaults to regular. */
  weight?: keyof typeof fonts;
  /** Defaults to ink. */
  tone?: ColorRole;
  centered?: boolean;
};

export function AppText({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  centered,
  style,
  ...rest
}: AppTextProps) {
  const fontSize = textSizes[size];
  const face = {
    fontSize,
    lineHeight: Math.round(fontSize * 1.25),
    fontFamily: fonts[weight],
    color: colors[tone],
  };
  return (
    <Text maxFontSizeMultiplier={2} style={[face, centered && { textAlign: 'center' }, style]} {...rest} />
  );
}
