import { isStaff } from '@kursiva/core/contract/endpoint';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, EmptyState, Icon, Text } from '@/components';
import { colors, space } from '@/constants/theme';
import { useMembership } from '@/store/session';
import { AXIS_WIDTH } from './HourAxis';

export function NoTeachers() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useMembership().role === 'owner';
  return (
    <EmptyState
      icon="calendar-outline"
      text={t(isOwner ? 'calendar.noTeachers' : 'calendar.noTeachersHere')}
      detail={t('calendar.noTeachersDetail')}
      action={
        isOwner && {
          label: t('calendar.addTeacher'),
          icon: 'add',
          onPress: () => navigation.navigate('TeacherEditor'),
        }
      }
    />
  );
}

/** Lies over an empty grid, and lets taps through to the slots that it speaks of. */
export function NoLessons() {
  const { t } = useTranslation();
  const staff = isStaff(useMembership().role);
  return (
    <View style={styles.over}>
      <Card style={styles.card}>
        <Icon name={staff ? 'add-circle-outline' : 'calendar-outline'} size={26} tone="accent" />
        <Text variant="medium" align="center">
          {t(staff ? 'calendar.empty' : 'calendar.noLessons')}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  over: {
    position: 'absolute',
    top: '28%',
    left: AXIS_WIDTH + space.small,
    right: space.section,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    maxWidth: 220,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 16,
    backgroundColor: colors.page,
  },
});
