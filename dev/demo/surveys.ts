import type { Answers, Survey } from '@/domain/news/records';

export interface DemoSurvey extends Pick<Survey, 'id' | 'title' | 'questions'> {
  daysAgo: number;
  daysOpen: number;
  /** Where in the list of members those who answered begin. */
  firstMember: number;
  responses: Answers[];
}

export const SURVEYS: DemoSurvey[] = [
  {
    id: 'timetable',
    daysAgo: 3,
    daysOpen: 10,
    title: { en: 'Help us plan the new timetable', tr: 'Yeni programı birlikte planlayalım' },
    questions: [
      {
        id: 'time',
        kind: 'single',
        text: { en: 'When do you most like to train?', tr: 'En çok hangi saatler size uyuyor?' },
        options: [
          { en: 'Before work', tr: 'İşten önce' },
          { en: 'At lunchtime', tr: 'Öğle arasında' },
          { en: 'In the evening', tr: 'Akşamları' },
        ],
      },
      {
        id: 'classes',
        kind: 'multi',
        text: { en: 'What would you like more of?', tr: 'Hangi dersler artsın istersiniz?' },
        options: [
          { en: 'Reformer', tr: 'Reformer' },
          { en: 'Mat pilates', tr: 'Mat pilates' },
          { en: 'Yin yoga', tr: 'Yin yoga' },
          { en: 'Breathing and meditation', tr: 'Nefes ve meditasyon' },
        ],
      },
      {
        id: 'more',
        kind: 'text',
        text: { en: 'Anything else we should know?', tr: 'Eklemek istediğiniz bir şey var mı?' },
        options: [],
      },
    ],
    firstMember: 2,
    responses: [
      { time: [2], classes: [0, 2], more: 'A 20:30 class would let me come straight from work.' },
      { time: [0], classes: [0], more: '' },
      { time: [2], classes: [2, 3], more: 'Pazar günü de ders olursa çok sevinirim.' },
      { time: [2], classes: [0, 1], more: '' },
      { time: [1], classes: [1], more: 'Forty minutes is all I have at lunch.' },
      { time: [2], classes: [0, 2], more: '' },
      { time: [0], classes: [0, 3], more: '' },
      { time: [2], classes: [0], more: '' },
      { time: [0], classes: [0, 2], more: '' },
    ],
  },
  {
    id: 'breakfast',
    daysAgo: 12,
    daysOpen: 5,
    title: { en: 'How was the studio breakfast?', tr: 'Stüdyo kahvaltısı nasıldı?' },
    questions: [
      {
        id: 'again',
        kind: 'single',
        text: { en: 'How often should we do it?', tr: 'Ne sıklıkla tekrarlayalım?' },
        options: [
          { en: 'Every month', tr: 'Her ay' },
          { en: 'Once a season', tr: 'Mevsimde bir' },
        ],
      },
      {
        id: 'menu',
        kind: 'text',
        text: { en: 'What should be on the table?', tr: 'Sofrada neler olsun?' },
        options: [],
      },
    ],
    firstMember: 0,
    responses: [
      { again: [0], menu: 'Menemen, and more of those oat bowls.' },
      { again: [1], menu: '' },
      { again: [0], menu: 'Glütensiz bir seçenek harika olur.' },
      { again: [0], menu: '' },
    ],
  },
];
