import type { Student } from '@kursiva/core/contract/students';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/store/clock';

/** The grey line under a student's name: their branch and age. */
export function useStudentLine(): (student: Student) => string {
  const { t } = useTranslation();
  const { today } = useNow();
  return ({ branchName, birthDate }) => {
    if (!birthDate) return branchName;
    const age = differenceInYears(parseISO(today), parseISO(birthDate));
    return `${branchName} · ${t('students.age', { age })}`;
  };
}
