import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { Grid } from '@/features/lessons/calendar/Grid';
import { setClock } from '@/store/clock';
import { renderOnScreen } from '../support/render';

const date = '2027-01-04';
const columns = Array.from({ length: 40 }, (_, index) => ({
  key: `${index}`,
  date,
  teacher: { id: `${index}`, name: `Teacher ${index + 1}` },
  live: [],
  cancelled: [],
}));

test('a phone opens the grid at the present, and draws only the columns in view', () => {
  setClock(`${date}T15:20:00+03:00`);
  const onPlan = jest.fn();
  renderOnScreen(
    <Grid
      columns={columns}
      hours={{ from: 540, to: 1260 }}
      focus={{ key: '', date }}
      namesTeachers={false}
      onPlan={onPlan}
    />,
  );
  fireEvent(screen.UNSAFE_getByType(Grid).findByType(View), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });

  const [sideways, downwards] = screen.UNSAFE_getAllByType(ScrollView);
  expect(screen.getByLabelText('Plan a lesson: Teacher 1, 14:00')).toHaveStyle({
    top: downwards.props.contentOffset.y,
  });
  expect(screen.queryByText('Teacher 10')).toBeNull();

  fireEvent.scroll(sideways, { nativeEvent: { contentOffset: { x: 100_000 } } });
  expect(screen.queryByText('Teacher 1')).toBeNull();
  fireEvent.press(screen.getByLabelText('Plan a lesson: Teacher 40, 17:30'));
  expect(onPlan.mock.calls).toEqual([[columns[39], 17 * 60 + 30]]);
});
