import { useTranslation } from 'react-i18next';
import { skip, useRead } from '@/api/useRead';
import { LoadedScreen } from '@/components/data';
import type { ScreenProps } from '@/navigation/routes';
import { ExtensionEditor } from './ExtensionEditor';
import { MakeupEditor } from './MakeupEditor';
import { NewLessonEditor } from './NewLessonEditor';
import { RescheduleEditor } from './RescheduleEditor';

export function LessonEditorScreen({ route: { params = {} } }: ScreenProps<'LessonEditor'>) {
  const { t } = useTranslation();
  const id = params.makeupOf ?? params.lessonId;
  const read = useRead('getLesson', id ? { id } : skip);
  if (!id) return <NewLessonEditor prefill={params} />;

  const changeTitle = params.extend ? 'lessonEditor.extendTitle' : 'lessonEditor.rescheduleTitle';
  return (
    <LoadedScreen read={read} title={t(params.makeupOf ? 'lessonEditor.makeupTitle' : changeTitle)}>
      {(lesson) => {
        if (params.makeupOf) return <MakeupEditor lostLesson={lesson} prefill={params} />;
        if (params.extend && lesson.series)
          return <ExtensionEditor lesson={lesson} lastDate={lesson.series.lastDate} />;
        return <RescheduleEditor lesson={lesson} />;
      }}
    </LoadedScreen>
  );
}
