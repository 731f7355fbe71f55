import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { Avatar, SelectField, Stepper } from '@/components';

const students = ['İpek Işık', ...'ABCDEFGHJ'].map((label, value) => ({ value, label }));
const openList = () => fireEvent.press(screen.getByRole('combobox', { name: 'Student' }));

test.each(['ipek', 'ISIK', ' ışık '])('a select finds İpek Işık by "%s"', (typed) => {
  const onChange = jest.fn();
  render(<SelectField label="Student" options={students} value={null} onChange={onChange} />);
  openList();
  fireEvent.changeText(screen.getByLabelText('Search'), typed);
  fireEvent.press(screen.getByRole('radio'));
  expect(onChange.mock.calls).toEqual([[0]]);
  expect(screen.queryByLabelText('Search')).toBeNull();
});

test('the back button closes a select without choosing, and ends its search', () => {
  const [onChange, onSearch] = [jest.fn(), jest.fn()];
  render(
    <SelectField
      label="Student"
      options={students}
      value={null}
      onChange={onChange}
      onSearch={onSearch}
    />,
  );
  openList();
  fireEvent.changeText(screen.getByLabelText('Search'), 'zz');
  expect(screen.getAllByRole('radio')).toHaveLength(students.length);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByLabelText('Search')).toBeNull();
  expect(onSearch.mock.calls).toEqual([['zz'], ['']]);
  expect(onChange).not.toHaveBeenCalled();
});

test('a stepper keeps a typed number that is out of range, and names the range', () => {
  function Duration() {
    const [value, setValue] = useState(60);
    return (
      <Stepper label="Duration" min={15} max={240} step={15} value={value} onChange={setValue} />
    );
  }
  render(<Duration />);
  const input = screen.getByLabelText('Duration');
  fireEvent.changeText(input, '300');
  fireEvent(input, 'blur');
  expect(input).toHaveDisplayValue('300');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 15 to 240');

  fireEvent.press(screen.getByRole('button', { name: 'Decrease' }));
  expect(input).toHaveDisplayValue('240');
  expect(screen.getByRole('button', { name: 'Increase' })).toBeDisabled();
});

test.each([
  ['ipek ışık', 'İI'],
  ['Çağrı Can Öztürk', 'ÇÖ'],
  ['Ada', 'A'],
])('the initials of %s are %s', (name, initials) => {
  render(<Avatar name={name} />);
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
