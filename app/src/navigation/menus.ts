import type { Role } from '@kursiva/core/contract/endpoint';
import type { RouteName } from './routes';

const item = <const Label extends string, const Icon extends string>(
  route: RouteName,
  label: Label,
  icon: Icon,
) => ({ route, label: `navigation.${label}`, icon: `${icon}-outline`, chosenIcon: icon }) as const;

const calendar = item('Calendar', 'calendar', 'calendar');
const students = item('Students', 'students', 'people');
const account = item('Account', 'account', 'person');

const staffTabs = [
  item('Dashboard', 'dashboard', 'home'),
  calendar,
  students,
  item('Collections', 'collections', 'cash'),
  item('More', 'more', 'grid'),
];

const familyTabs = [
  item('FamilyLessons', 'lessons', 'calendar'),
  item('FamilyPayments', 'payments', 'card'),
  account,
];

const TABS = {
  owner: staffTabs,
  manager: staffTabs,
  teacher: [
    item('TeacherHome', 'home', 'home'),
    calendar,
    students,
    item('MakeupPool', 'makeups', 'repeat'),
    account,
  ],
  parent: [item('ParentHome', 'home', 'home'), ...familyTabs],
  student: [item('StudentHome', 'home', 'home'), ...familyTabs],
};

/** What the staff's More tab holds. A wide window lists these in its place. */
export const MORE = [
  item('MakeupPool', 'makeupPool', 'repeat'),
  item('Groups', 'groups', 'albums'),
  item('Reports', 'reports', 'bar-chart'),
  item('StaffAndBranches', 'staff', 'business'),
  item('Settings', 'settings', 'settings'),
];

export type MenuItem = (typeof TABS)[Role][number] | (typeof MORE)[number];

export const tabsOf = (role: Role): MenuItem[] => TABS[role];
