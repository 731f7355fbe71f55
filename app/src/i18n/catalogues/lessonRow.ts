export const en = {
  scheduled: 'Scheduled',
  waiting: 'Waiting',
  done: 'Done',
  cancelled: 'Cancelled',
  makeup: 'Make-up',
  present: 'Present',
  absent: 'Absent',
  excused: 'Excused',
  counts: {
    present: '{{value}} present',
    absent: '{{value}} absent',
    excused: '{{value}} excused',
  },
  noMarks: 'No attendance has been marked yet.',
};

export const tr: typeof en = {
  scheduled: 'Planlandı',
  waiting: 'Gönderilecek',
  done: 'Yapıldı',
  cancelled: 'İptal edildi',
  makeup: 'Telafi',
  present: 'Geldi',
  absent: 'Gelmedi',
  excused: 'Mazeretli',
  counts: {
    present: '{{value}} geldi',
    absent: '{{value}} gelmedi',
    excused: '{{value}} mazeretli',
  },
  noMarks: 'Henüz yoklama alınmadı.',
};
