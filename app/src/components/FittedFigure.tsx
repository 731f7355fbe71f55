import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { typography, type TextTone } from '@/constants/theme';

/** The mean width of a character in a sum set in the display face, in ems. */
const CHARACTER_WIDTH = 0.63;

interface FittedFigureProps {
  variant: 'sum' | 'heading';
  tone?: TextTone;
  children: string;
}

/** A sum must never wrap or be cut, so a long one is set smaller. */
export function FittedFigure({ variant, tone, children }: FittedFigureProps) {
  const [width, setWidth] = useState(0);
  const fitting = width > 0 ? width / (children.length * CHARACTER_WIDTH) : Infinity;
  const fontSize = Math.min(typography[variant].fontSize, fitting);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text variant={variant} tone={tone} allowFontScaling={false} style={{ fontSize }}>
        {children}
      </Text>
    </View>
  );
}
