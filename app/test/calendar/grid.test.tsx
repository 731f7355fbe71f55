import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Grid } from '@/features/lessons/calendar/Grid';
import { setClock } from '@/store/clock';
import { emitLayout } from '../support/nativeEvents';
import { findNativeViolations } from '../support/nativeViolations';
import { renderOnScreen } from '../support/render';
import { lessonNumber } from '../lessons/fixtures';

const date = '2027-01-04';
const onPlan = jest.fn();

/** 40 teachers, each with three lessons. */
const columns = Array.from({ length: 40 }, (_, index) => ({
  key: `${index}`,
  date,
  teacher: { id: `${index}`, name: `Teacher ${index + 1}` },
  live: [9, 10, 11].map((hour) => ({
    lesson: lessonNumber(hour - 8, { title: 'Piano' }),
    from: hour * 60,
    to: hour * 60 + 60,
  })),
  cancelled: [],
}));

function getScrollViews() {
  const [horizontal, vertical] = screen.UNSAFE_getAllByType(ScrollView);
  return { horizontal, vertical };
}

const scrollToLastColumn = () =>
  fireEvent.scroll(getScrollViews().horizontal, { nativeEvent: { contentOffset: { x: 100_000 } } });

beforeEach(async () => {
  setClock(`${date}T15:20:00+03:00`);
  renderOnScreen(
    <Grid
      columns={columns}
      hours={{ from: 540, to: 1260 }}
      focus={{ key: '', date }}
      namesTeachers={false}
      onPlan={onPlan}
    />,
  );
  await emitLayout(screen.UNSAFE_getByType(Grid).findByType(View), 500);
});

test('the grid contains only native elements', () => {
  expect(findNativeViolations(screen.toJSON())).toEqual([]);
});

test('the grid opens one hour before the current hour', () => {
  expect(screen.getByLabelText('Plan a lesson: Teacher 1, 14:00')).toHaveStyle({
    top: getScrollViews().vertical.props.contentOffset.y,
  });
});

test('at most eight of the 40 columns mount their lessons', () => {
  expect(screen.getAllByText('Piano').length).toBeLessThanOrEqual(8 * 3);
});

test('scrolling unmounts the columns that leave the viewport', () => {
  scrollToLastColumn();
  expect(screen.queryByText('Teacher 1')).toBeNull();
});

test('pressing a slot reports its column and minute', () => {
  scrollToLastColumn();
  fireEvent.press(screen.getByLabelText('Plan a lesson: Teacher 40, 17:30'));
  expect(onPlan.mock.calls).toEqual([[columns[39], 17 * 60 + 30]]);
});
