import Ionicons from '@expo/vector-icons/Ionicons';

import { textColors, type TextTone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={textColors[tone]} />;
}
