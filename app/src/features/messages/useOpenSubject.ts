import type { Notification } from '@kursiva/core/contract/messages';
import { dateOf } from '@kursiva/core/rules/dates';
import { useNavigation } from '@react-navigation/native';
import { useMembership } from '@/store/session';

/** Opens what a notification is about: the record if it is one, or else the list that holds them. */
export function useOpenSubject(): (notification: Notification) => void {
  const navigation = useNavigation();
  const { role } = useMembership();

  return ({ kind, count, studentId, lessonId, start, chargeId, paymentId }) => {
    const student = { studentId: studentId ?? undefined };
    if (kind === 'makeup_proposed' || kind === 'makeup_declined')
      navigation.navigate('MakeupPool', { lessonId: lessonId ?? undefined });
    else if (paymentId) navigation.navigate('PaymentDetail', { paymentId });
    else if (chargeId && count === 1) navigation.navigate('ChargeDetail', { chargeId });
    else if (chargeId) navigation.navigate('FamilyPayments', student);
    else if (lessonId && count === 1 && kind !== 'lesson_handed_over')
      navigation.navigate('LessonDetail', { lessonId });
    else if (role === 'parent' || role === 'student') navigation.navigate('FamilyLessons', student);
    else navigation.navigate('Calendar', { date: start ? dateOf(start) : undefined });
  };
}
