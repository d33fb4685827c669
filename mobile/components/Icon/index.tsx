import Feather from '@expo/vector-icons/Feather';
import { type ColorRole, colors } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = {
  name: IconName;
  /** Defaults to 24. */
  size?: number;
  /** Defaults to ink. */
  tone?: ColorRole;
};

export function Icon({ name, size = 24, tone = 'ink' }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} />;
}
