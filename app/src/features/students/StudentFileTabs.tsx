import { isStaff } from '@kursiva/core/contract/endpoint';
import type { Student } from '@kursiva/core/contract/students';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudentFileRoutes } from '@/navigation/routes';
import { TabScene } from '@/navigation/TabScene';
import { useMembership } from '@/store/session';
import { FileTabBar } from './FileTabBar';
import * as fileTabs from './fileTabs';

type TabName = keyof StudentFileRoutes;

const Tabs = createBottomTabNavigator<StudentFileRoutes>();

const CONTENTS: Record<TabName, ComponentType<{ student: Student }>> = fileTabs;

const TEACHER_TABS: TabName[] = ['StudentLessons', 'StudentAttendance', 'StudentParents'];
const STAFF_TABS: TabName[] = [
  ...TEACHER_TABS,
  'StudentPlan',
  'StudentDocuments',
  'StudentConsent',
];

export function StudentFileTabs({ student }: { student: Student }) {
  const { t } = useTranslation();
  const { role } = useMembership();
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={(props) => <FileTabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      {(isStaff(role) ? STAFF_TABS : TEACHER_TABS).map((name) => {
        const Content = CONTENTS[name];
        return (
          <Tabs.Screen key={name} name={name} options={{ title: t(`students.tabs.${name}`) }}>
            {() => <Content student={student} />}
          </Tabs.Screen>
        );
      })}
    </Tabs.Navigator>
  );
}
