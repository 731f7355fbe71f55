import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateField, DateTimeField, TimeField } from '@/components';

const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
const onChange = jest.fn();
const dialog = () => open.mock.lastCall[0];
const pick = (instant) => act(() => dialog().onValueChange(undefined, new Date(instant)));

beforeEach(() => jest.clearAllMocks());

test('a start is asked as a date and then a time, and no daylight-saving gap moves it', () => {
  render(<DateTimeField label="Start" value="2027-01-11T17:00" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  expect(dialog()).toMatchObject({
    mode: 'date',
    timeZoneName: 'UTC',
    firstDayOfWeek: 1,
    value: new Date('2027-01-11T17:00Z'),
  });

  pick('2027-03-28T17:00Z');
  expect(dialog()).toMatchObject({
    mode: 'time',
    is24Hour: true,
    timeZoneName: 'UTC',
    value: new Date('2027-03-28T17:00Z'),
  });
  expect(onChange).not.toHaveBeenCalled();

  // Berlin's clocks skip this half hour.
  pick('2027-03-28T02:30Z');
  expect(onChange.mock.calls).toEqual([['2027-03-28T02:30']]);
});

test('1 February picked at 00:30 is 1 February', () => {
  render(<DateField label="Due" value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Due' }));
  pick('2027-02-01T00:30Z');
  expect(onChange.mock.calls).toEqual([['2027-02-01']]);
  expect(open).toHaveBeenCalledTimes(1);
});

test('a time takes one dialog', () => {
  render(<TimeField label="Opens" value="09:00" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Opens' }));
  expect(dialog().mode).toBe('time');
  pick('2000-01-01T08:30Z');
  expect(onChange.mock.calls).toEqual([['08:30']]);
});

test('a field with only a maximum date allows dates before 1970', () => {
  render(<DateField label="Birth date" value={null} max="2027-01-04" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Birth date' }));
  expect(dialog().minimumDate).toEqual(new Date('1900-01-01T00:00Z'));
});
