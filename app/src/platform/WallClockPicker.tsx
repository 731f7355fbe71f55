import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { tones } from '@/constants/theme';
import { BrowserPicker } from '@/platform/BrowserPicker';
import { fromPickerDate, PICKER_ZONE, pickerRange, type PickerProps } from '@/platform/wallClock';

const MONDAY = 1;

/** Lies over a date or time field and opens the platform's own picker. */
export function WallClockPicker(props: PickerProps) {
  if (Platform.OS === 'web') return <BrowserPicker {...props} />;
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

function Opener({ label, text, onActive, onOpen }: PickerProps & { onOpen: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPressIn={() => onActive(true)}
      onPressOut={() => onActive(false)}
      onPress={() => {
        Keyboard.dismiss();
        onOpen();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Android has no dialog for both, so the time is asked after the date. */
function AndroidPicker(props: PickerProps) {
  const { mode, onChange } = props;
  const finish = (picked: Date) => onChange(fromPickerDate(mode, picked));

  const askTime = (value: Date) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      is24Hour: true,
      timeZoneName: PICKER_ZONE,
      onValueChange: (_, picked) => finish(picked),
    });

  const askDate = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      ...pickerRange(props),
      firstDayOfWeek: MONDAY,
      timeZoneName: PICKER_ZONE,
      onValueChange: (_, picked) => (mode === 'date' ? finish(picked) : askTime(picked)),
    });

  return (
    <Opener
      {...props}
      onOpen={mode === 'time' ? () => askTime(pickerRange(props).value) : askDate}
    />
  );
}

function IosPicker(props: PickerProps) {
  const { mode, label, onChange } = props;
  const { t } = useTranslation();
  const [draft, setDraft] = useState<ReturnType<typeof pickerRange> | null>(null);
  return (
    <>
      <Opener {...props} onOpen={() => setDraft(pickerRange(props))} />
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            {...draft}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={t('kit.pickerLocale')}
            timeZoneName={PICKER_ZONE}
            themeVariant="light"
            accentColor={tones.accent.text}
            onValueChange={(_, value) => setDraft({ ...draft, value })}
            style={styles.picker}
          />
          <Button
            label={t('kit.done')}
            onPress={() => {
              onChange(fromPickerDate(mode, draft.value));
              setDraft(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
