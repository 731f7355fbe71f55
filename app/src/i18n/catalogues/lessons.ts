export const en = {
  title: 'Lesson',
  makeupLesson: 'Make-up lesson',
  weekly: 'weekly',
  wasCancelled: 'This lesson was cancelled',
  details: 'Details',
  duration: 'Duration',
  lastOfSeries: 'Series ends',
  openGroup: 'Open the group',
  reschedule: 'Reschedule',
  extend: 'Extend the series',
  repeat: 'Repeat weekly',
  scheduleMakeup: 'Schedule the make-up',

  attendance: 'Attendance',
  notMarked: 'Not marked yet',
  nobodyOnRoster: 'This lesson has no students. Members who join the group before it are added.',
  clearHint: 'Tap a mark again to clear it.',
  allPresent_one: 'Mark present',
  allPresent_other: 'Everyone present',
  othersPresent: 'Everyone else present',
  onlyMarksOffline: 'Only attendance works offline.',
  early: {
    title: 'This lesson has not started',
    message: 'Start: {{when}}. Mark attendance anyway?',
    confirm: 'Mark anyway',
  },
  queue: {
    waiting_one: '{{count}} mark is waiting to be sent',
    waiting_other: '{{count}} marks are waiting to be sent',
    refused_one: '{{count}} mark was not saved',
    refused_other: '{{count}} marks were not saved',
    yourMark: 'Your mark: {{mark}}',
    yourClearing: 'You cleared the mark',
    outdated: 'This mark was changed elsewhere meanwhile, and that change was kept.',
    dismiss: 'Got it',
    signInToSend: 'Your sign-in has expired. Sign in again with the same e-mail or number.',
    lostBySigningOut_one:
      '{{count}} attendance mark has not been sent yet. If you sign out now, it is lost.',
    lostBySigningOut_other:
      '{{count}} attendance marks have not been sent yet. If you sign out now, they are lost.',
  },

  reasons: {
    teacherIll: 'Teacher is ill',
    studentIll: 'Student is ill',
    exam: 'School exam',
    weather: 'Bad weather',
  },
  cancel: {
    action: 'Cancel lesson',
    adds_zero: 'The time becomes free. The lesson has no students, so no make-up is owed.',
    adds_one:
      'The time becomes free and {{count}} make-up goes into the pool. The family can read the reason.',
    adds_other:
      'The time becomes free and {{count}} make-ups go into the pool. The families can read the reason.',
    reopens_one:
      'The time becomes free and {{count}} make-up returns to the pool. The family can read the reason.',
    reopens_other:
      'The time becomes free and {{count}} make-ups return to the pool. The families can read the reason.',
    done: 'Lesson cancelled',
  },
  restore: {
    action: 'Undo cancellation',
    done: 'The lesson is back in the calendar',
    taken: 'This time has been taken',
    takenHint: 'Move the other lesson, or schedule a make-up.',
  },
  remove: {
    action: 'Remove lesson',
    hint: 'For a lesson entered by mistake',
    message_one:
      'The lesson is deleted for good, with no make-up. If it is owed to the student, cancel it instead.',
    message_other:
      '{{count}} lessons are deleted for good, with no make-ups. Marked and cancelled lessons stay.',
    makeupMessage: 'The lesson is deleted for good, and what it made up for returns to the pool.',
    submit_one: 'Remove this lesson',
    submit_other: 'Remove {{count}} lessons',
    done_one: 'Lesson removed',
    done_other: '{{count}} lessons removed',
  },
  grant: {
    action: 'Grant a make-up',
    message: 'The pool will owe this student a lesson. The family can read the reason.',
    submit: 'Add to the pool',
    done: 'Make-up added to the pool',
  },
  withdrawGrant: {
    title: 'Withdraw the make-up?',
    message: 'It was granted for this excused absence. Changing the mark takes it out of the pool.',
    confirm: 'Change the mark',
  },

  unmarked: {
    title: 'Unmarked lessons',
    subtitle: 'Oldest first',
    empty: 'Every past lesson has its attendance',
  },
  file: {
    upcoming: 'Upcoming',
    past: 'History',
    none: { upcoming: 'No lessons are planned', past: 'No past lessons yet' },
    owed_one: '{{count}} make-up is waiting in the pool',
    owed_other: '{{count}} make-ups are waiting in the pool',
    noMarksDetail: 'Open a lesson to mark it. The rate appears here.',
  },
};

export const tr: typeof en = {
  title: 'Ders',
  makeupLesson: 'Telafi dersi',
  weekly: 'her hafta',
  wasCancelled: 'Bu ders iptal edildi',
  details: 'Ayrıntılar',
  duration: 'Süre',
  lastOfSeries: 'Serinin son dersi',
  openGroup: 'Grubu aç',
  reschedule: 'Yeniden planla',
  extend: 'Seriyi uzat',
  repeat: 'Her hafta tekrarla',
  scheduleMakeup: 'Telafiyi planla',

  attendance: 'Yoklama',
  notMarked: 'Henüz yoklama alınmadı',
  nobodyOnRoster: 'Bu derste öğrenci yok. Dersten önce gruba katılanlar listeye eklenir.',
  clearHint: 'Bir işareti kaldırmak için yeniden dokunun.',
  allPresent_one: 'Geldi olarak işaretle',
  allPresent_other: 'Herkes geldi',
  othersPresent: 'Kalanlar geldi',
  onlyMarksOffline: 'Çevrimdışıyken yalnızca yoklama alınabilir.',
  early: {
    title: 'Bu ders henüz başlamadı',
    message: 'Başlangıç: {{when}}. Yine de yoklama alınsın mı?',
    confirm: 'Yine de işaretle',
  },
  queue: {
    waiting_one: '{{count}} yoklama gönderilmeyi bekliyor',
    waiting_other: '{{count}} yoklama gönderilmeyi bekliyor',
    refused_one: '{{count}} yoklama kaydedilemedi',
    refused_other: '{{count}} yoklama kaydedilemedi',
    yourMark: 'Sizin işaretiniz: {{mark}}',
    yourClearing: 'İşareti kaldırmıştınız',
    outdated: 'Bu yoklama arada başka bir yerden değiştirilmiş; o değişiklik korundu.',
    dismiss: 'Anladım',
    signInToSend: 'Oturumunuzun süresi doldu. Aynı e-posta veya numarayla yeniden giriş yapın.',
    lostBySigningOut_one: '{{count}} yoklama henüz gönderilmedi. Şimdi çıkış yaparsanız kaybolur.',
    lostBySigningOut_other:
      '{{count}} yoklama henüz gönderilmedi. Şimdi çıkış yaparsanız kaybolur.',
  },

  reasons: {
    teacherIll: 'Öğretmen hasta',
    studentIll: 'Öğrenci hasta',
    exam: 'Okul sınavı',
    weather: 'Hava koşulları',
  },
  cancel: {
    action: 'Dersi iptal et',
    adds_zero: 'Saat boşalır. Derste öğrenci olmadığı için telafi oluşmaz.',
    adds_one: 'Saat boşalır ve havuza {{count}} telafi eklenir. Nedeni aile de görür.',
    adds_other: 'Saat boşalır ve havuza {{count}} telafi eklenir. Nedeni aileler de görür.',
    reopens_one: 'Saat boşalır ve {{count}} telafi havuza geri döner. Nedeni aile de görür.',
    reopens_other: 'Saat boşalır ve {{count}} telafi havuza geri döner. Nedeni aileler de görür.',
    done: 'Ders iptal edildi',
  },
  restore: {
    action: 'İptali geri al',
    done: 'Ders yeniden takvimde',
    taken: 'Bu saat artık dolu',
    takenHint: 'Diğer dersi taşıyın ya da telafi planlayın.',
  },
  remove: {
    action: 'Dersi sil',
    hint: 'Yanlışlıkla girilen dersler için',
    message_one:
      'Ders kalıcı olarak silinir ve telafi oluşmaz. Öğrencinin ders hakkı kalacaksa silmek yerine iptal edin.',
    message_other:
      '{{count}} ders kalıcı olarak silinir ve telafi oluşmaz. Yoklaması alınan ve iptal edilen dersler kalır.',
    makeupMessage: 'Ders kalıcı olarak silinir; telafi hakkı havuza geri döner.',
    submit_one: 'Bu dersi sil',
    submit_other: '{{count}} dersi sil',
    done_one: 'Ders silindi',
    done_other: '{{count}} ders silindi',
  },
  grant: {
    action: 'Telafi hakkı ver',
    message: 'Bu öğrenci için havuza bir telafi eklenir. Nedeni aile de görür.',
    submit: 'Havuza ekle',
    done: 'Telafi havuza eklendi',
  },
  withdrawGrant: {
    title: 'Telafi hakkı geri alınsın mı?',
    message: 'Telafi bu mazeret için verilmişti. Yoklama değişirse havuzdan çıkar.',
    confirm: 'Yoklamayı değiştir',
  },

  unmarked: {
    title: 'Eksik yoklamalar',
    subtitle: 'En eskisi üstte',
    empty: 'Geçmiş derslerin tümünde yoklama alınmış',
  },
  file: {
    upcoming: 'Yaklaşan',
    past: 'Geçmiş',
    none: { upcoming: 'Planlanmış ders yok', past: 'Henüz geçmiş ders yok' },
    owed_one: 'Havuzda {{count}} telafi bekliyor',
    owed_other: 'Havuzda {{count}} telafi bekliyor',
    noMarksDetail: 'Yoklama almak için bir dersi açın. Devam oranı burada görünür.',
  },
};
