import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, sizes, space, tones, type Tone } from '@/constants/theme';

export interface SegmentedProps<Value> {
  /** Names the group for a screen reader; it is not shown. */
  label: string;
  /** The chosen one turns black, or takes its tone. */
  options: readonly { value: Value; label: string; tone?: Tone }[];
  value: Value | null | undefined;
  /** Also called for the one already chosen, so that a second tap can clear it. */
  onChange: (value: Value) => unknown;
  disabled?: boolean;
}

const chosenLook = (tone?: Tone) => ({
  backgroundColor: tone ? tones[tone].tint : colors.ink,
  borderColor: tone ? tones[tone].text : colors.ink,
});

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedProps<Value>) {
  const restingTone = disabled ? 'secondary' : 'ink';
  return (
    <Row role="radiogroup" aria-label={label} gap={6} align="stretch">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && chosenLook(option.tone)]}
          >
            <Text
              variant="label"
              align="center"
              tone={chosen ? (option.tone ?? 'inverse') : restingTone}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    padding: space.tight,
    borderRadius: radius.box,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
});
