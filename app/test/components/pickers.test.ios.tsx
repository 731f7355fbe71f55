import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateField, DateTimeField } from '@/components';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const picker = () => screen.UNSAFE_getByType(DateTimePicker);

test('the wheels show the stored digits, and only Done keeps a turn of them', () => {
  const onChange = jest.fn();
  render(<DateTimeField label="Start" value="2027-01-11T17:00" onChange={onChange} />);
  press('Start');
  fireEvent(picker(), 'valueChange', {}, new Date('2027-01-12T09:00Z'));
  press('Close');
  expect(onChange).not.toHaveBeenCalled();

  press('Start');
  expect(picker().props).toMatchObject({
    mode: 'datetime',
    timeZoneName: 'UTC',
    value: new Date('2027-01-11T17:00Z'),
  });
  fireEvent(picker(), 'valueChange', {}, new Date('2027-03-28T02:30Z'));
  press('Done');
  expect(onChange.mock.calls).toEqual([['2027-03-28T02:30']]);
  expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
});

test('an empty field opens within its bounds', () => {
  const onChange = jest.fn();
  render(<DateField label="Until" value={null} min="2099-06-01" onChange={onChange} />);
  press('Until');
  press('Done');
  expect(onChange.mock.calls).toEqual([['2099-06-01']]);
});
