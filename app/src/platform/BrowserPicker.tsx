import { useState, type CSSProperties } from 'react';

import { colors, fonts, radius, space } from '@/constants/theme';
import { EARLIEST_DATE, type PickerProps } from '@/platform/wallClock';

/** The browser's own input, unseen over the field until someone types into it. */
export function BrowserPicker({
  mode,
  label,
  value,
  min = EARLIEST_DATE,
  max = '2099-12-31',
  onChange,
  onActive,
}: PickerProps) {
  const [isTyping, setIsTyping] = useState(false);
  // A year passes through 0002 and 0020 as it is typed. Those stay here and never reach the form.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const bounds = {
    date: { type: 'date', min, max },
    time: { type: 'time' },
    datetime: { type: 'datetime-local', min: `${min}T00:00`, max: `${max}T23:59` },
  }[mode];

  return (
    <input
      {...bounds}
      required
      aria-required={false}
      aria-label={label}
      value={unfinished ?? value ?? ''}
      onChange={({ target }) => {
        const isWhole = target.value !== '' && (mode === 'time' || !target.value.startsWith('0'));
        setUnfinished(isWhole ? null : target.value);
        if (isWhole) onChange(target.value);
      }}
      onClick={({ currentTarget }) => currentTarget.showPicker()}
      onKeyDown={() => setIsTyping(true)}
      onFocus={() => onActive(true)}
      onBlur={() => {
        setIsTyping(false);
        setUnfinished(null);
        onActive(false);
      }}
      style={{ ...cover, opacity: isTyping ? 1 : 0 }}
    />
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.card}px`,
  border: 0,
  outline: 0,
  borderRadius: radius.card,
  background: colors.page,
  font: `16px ${fonts.regular}`,
  cursor: 'pointer',
};
