import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { radius, space, tones, type Tone } from '@/constants/theme';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  return (
    // The outer row keeps a column from stretching the tag.
    <Row>
      <Row gap={space.tight} style={[styles.tag, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="tag" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: space.small,
    paddingVertical: space.tight,
    borderRadius: radius.tag,
  },
});
