import { addDays } from '@hub/domain/shared/calendar';
import type { Content, Lineage } from '@hub/domain/sync/records';
import type { WritableType } from '@hub/domain/sync/vocabulary';
import type { Round } from '@hub/domain/training/session';
import { SESSION_LIMITS } from '@hub/domain/training/vocabulary';
import { useTranslation } from 'react-i18next';
import type { english } from '@/locales/en';
import { useTechniques } from '../learn/useTechniques';
import { useFormat } from '../shared/useFormat';
import type { Fact } from './compareCopies';

export interface RecordWords {
  title: string;
  facts: Fact[];
}

type Field = keyof typeof english.review.fields;
type Wording = { [Type in WritableType]: (content: Content<Type>) => RecordWords };

const A_SUNDAY = '2023-01-01';

/** Puts a copy of any record that a device can write into words, leaving nothing out. */
export function useRecordWords(): (type: WritableType, copy: Lineage) => RecordWords {
  const { t } = useTranslation();
  const format = useFormat();
  const { titleOf } = useTechniques();

  const fact = (field: Field, ...lines: (string | null)[]): Fact => ({
    label: t(`review.fields.${field}`),
    lines: lines.flatMap((line) => line || []),
  });
  const counted = (ids: string[]) =>
    [...new Set(ids)]
      .map((id) => {
        const times = ids.filter((other) => other === id).length;
        return times > 1 ? `${titleOf(id)} ×${times}` : titleOf(id);
      })
      .join(', ');
  const roundText = ({ partnerName, minutes, subsFor, subsAgainst }: Round, index: number) =>
    [
      t('review.round.title', { number: index + 1, partner: partnerName ?? t('review.round.nobody') }),
      minutes && format.duration(minutes),
      subsFor.length && t('review.round.subsFor', { names: counted(subsFor) }),
      subsAgainst.length && t('review.round.subsAgainst', { names: counted(subsAgainst) }),
    ]
      .filter(Boolean)
      .join(' · ');

  const wording: Wording = {
    session: (session) => ({
      title: `${format.sessionTitle(session)} · ${format.date(session.date)}`,
      facts: [
        fact('date', format.date(session.date)),
        fact('duration', format.duration(session.durationMin)),
        fact('discipline', t(`names.discipline.${session.discipline}`)),
        fact('giType', session.giType && t(`names.giType.${session.giType}`)),
        fact('kind', t(`names.kind.${session.kind}`)),
        fact('intensity', session.intensity ? `${session.intensity}/${SESSION_LIMITS.intensity}` : null),
        fact('drilled', ...session.techniqueIds.map(titleOf)),
        fact('rounds', ...session.rounds.map(roundText)),
        { ...fact('notes', session.notes), isProse: true },
      ],
    }),
    technique: (technique) => ({
      title: technique.title,
      facts: [
        fact('title', technique.title),
        fact('category', t(`names.category.${technique.category}`)),
        fact('position', t(`names.position.${technique.position}`)),
        fact('aliases', ...technique.aliases),
        fact('steps', ...technique.steps.map((step, index) => `${index + 1}. ${step}`)),
        fact('video', technique.videoUrl),
        fact('linked', ...technique.linkedIds.map(titleOf)),
        fact('prerequisites', ...technique.prerequisiteIds.map(titleOf)),
        fact('counters', ...technique.counters.map(titleOf)),
        fact('visibility', t(`review.visibilities.${technique.visibility}`)),
      ],
    }),
    rating: ({ techniqueId, level, date }) => ({
      title: titleOf(techniqueId),
      facts: [
        fact('technique', titleOf(techniqueId)),
        fact('level', format.number(level)),
        fact('date', format.date(date)),
      ],
    }),
    goal: (goal) => ({
      title: `${t(`review.metrics.${goal.metric}`)} · ${format.date(goal.deadline)}`,
      facts: [
        fact('metric', t(`review.metrics.${goal.metric}`)),
        fact('technique', goal.techniqueId && titleOf(goal.techniqueId)),
        fact('target', format.number(goal.target)),
        fact('start', format.date(goal.startDate)),
        fact('deadline', format.date(goal.deadline)),
      ],
    }),
    promotion: (promotion) => ({
      title: format.rank(promotion),
      facts: [fact('rank', format.rank(promotion)), fact('date', format.date(promotion.date))],
    }),
    settings: ({ weekStart, weeklyTarget, priorHours }) => ({
      title: t('review.types.settings'),
      facts: [
        fact('weekStart', weekStart === null ? null : format.date(addDays(A_SUNDAY, weekStart), 'weekday')),
        fact('weeklyTarget', format.number(weeklyTarget)),
        fact('priorHours', format.number(priorHours, 2)),
      ],
    }),
  };
  // A record's heads are of its type, which the list of records to review does not carry over.
  return (type, copy) => wording[type](copy as never);
}
