import { newestFirst, type Logbook } from '../../training/logbook';

let made = 0;

/** Each record is created a second after the one before it. */
export function record(content: object): any {
  made += 1;
  const stamp = new Date(Date.UTC(2020, 0, 1) + made * 1000).toISOString();
  return { id: `id-${made}`, createdAt: stamp, updatedAt: stamp, deleted: false, ...content };
}

export const round = (content: object = {}) => ({
  partnerUserId: null,
  partnerName: null,
  minutes: null,
  subsFor: [],
  subsAgainst: [],
  ...content,
});

export const session = (date: string, content: object = {}) =>
  record({
    date,
    durationMin: 60,
    discipline: 'bjj',
    giType: 'gi',
    kind: 'class',
    intensity: null,
    notes: '',
    techniqueIds: [],
    rounds: [],
    ...content,
  });

export const logbookOf = ({ sessions = [], ...rest }: Partial<Logbook>): Logbook => ({
  sessions: [...sessions].sort(newestFirst),
  goals: [],
  ratings: [],
  promotions: [],
  checkIns: [],
  ...rest,
});
