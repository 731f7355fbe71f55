// The demo school's made-up people. Branch 0 is Kadıköy, branch 1 Beşiktaş.

export const SCHOOL = { name: 'Moda Sanat Akademisi', owner: 'Selin Aydın', manager: 'Murat Er' };

export const BRANCHES = [
  { name: 'Kadıköy', rooms: ['Piyano 1', 'Stüdyo', 'Salon', 'Atölye'] },
  { name: 'Beşiktaş', rooms: ['Derslik A', 'Derslik B'] },
] as const;

/** Each teacher works in one room on some weekdays (Monday is 1), so every day has lessons. */
export const TEACHERS: TeacherRole[] = [
  {
    name: 'Deniz Aksoy',
    subject: 'Piyano',
    branch: 0,
    room: 'Piyano 1',
    weekdays: [1, 2, 4, 6],
    students: [
      'Çağrı Öztürk',
      'İpek Işık',
      'Ela Demir',
      'Kerem Uçar',
      'Nil Güneş',
      'Defne Öztürk',
      'Bora Tan',
      'Zeynep Arslan',
      'Efe Korkmaz',
      'Duru Çelik',
      'Alp Yavuz',
      'Lina Erdem',
    ],
  },
  {
    name: 'Mert Kaya',
    subject: 'Gitar',
    branch: 0,
    room: 'Stüdyo',
    weekdays: [3, 4, 5, 7],
    students: [
      'Ömer Faruk Şen',
      'Yağmur Koç',
      'Arda Polat',
      'Selen Kurt',
      'Barış Doğan',
      'Melis Acar',
    ],
    group: {
      name: 'Gitar A',
      capacity: 6,
      weekday: 4,
      members: ['Can Özkan', 'Irmak Tekin', 'Emir Bulut', 'Asya Keskin'],
    },
  },
  {
    name: 'Ece Şahin',
    subject: 'Keman',
    branch: 0,
    room: 'Salon',
    weekdays: [2, 4, 5, 6],
    students: [
      'Ada Yılmaz',
      'Mira Aslan',
      'Kaan Güler',
      'Derin Aktaş',
      'Toprak Ünal',
      'Nehir Sezer',
      'Şule Karaca',
    ],
    group: {
      name: 'Oda müziği',
      capacity: 4,
      weekday: 6,
      members: ['Eylül Taş', 'Doruk Sarı', 'Beren Uysal', 'Atlas Çetin'],
    },
  },
  {
    name: 'Gül Özdemir',
    subject: 'Resim',
    branch: 0,
    room: 'Atölye',
    weekdays: [1, 3, 7],
    students: ['Azra Bozkurt', 'Poyraz Ateş', 'İdil Avcı'],
    group: {
      name: 'Çocuk atölyesi',
      capacity: 10,
      weekday: 7,
      members: [
        'Masal Turan',
        'Rüzgar Kılıç',
        'Öykü Yıldız',
        'Çınar Aydemir',
        'Elif Su Başar',
        'Uras Gündüz',
      ],
    },
  },
  {
    name: 'Burak Yalçın',
    subject: 'Matematik',
    branch: 1,
    room: 'Derslik A',
    weekdays: [1, 3, 4, 6],
    students: [
      'Yiğit Akın',
      'Ceren Bayram',
      'Umut Çakır',
      'Sude Ekinci',
      'Berk Tunç',
      'Naz Durmaz',
      'Ali Kemal Oral',
    ],
  },
  {
    name: 'Leyla Soylu',
    subject: 'İngilizce',
    branch: 1,
    room: 'Derslik B',
    weekdays: [2, 5, 7],
    students: ['Eren Köse', 'Damla Özer', 'Tuna Işıklı', 'Gökçe Altın'],
    group: {
      name: 'İngilizce B1',
      capacity: 8,
      weekday: 2,
      members: [
        'Sarp Erkan',
        'Ecem Vural',
        'Mete Akgün',
        'Bade Sönmez',
        'Onur Kaplan',
        'Sena Yücel',
        'Cem Topal',
      ],
    },
  },
];

export interface TeacherRole {
  name: string;
  subject: string;
  branch: 0 | 1;
  room: string;
  weekdays: number[];
  students: string[];
  group?: { name: string; capacity: number; weekday: number; members: string[] };
}

export const PARENT_FIRST_NAMES = ['Aylin', 'Hakan', 'Şebnem', 'Serkan', 'Pınar', 'Tolga', 'Esra'];

export const CANCEL_REASONS = [
  'Öğretmen hasta',
  'Okul sınavı',
  'Aile şehir dışında',
  'Öğrenci hasta',
];

/** Goes round a list, so that the school has variety and is the same on every machine. */
export function inTurn<Item>(items: readonly Item[], turn: number): Item {
  const item = items[turn % items.length];
  if (item === undefined) throw new Error('The list is empty');
  return item;
}
