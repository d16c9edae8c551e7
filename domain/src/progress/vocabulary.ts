export const GOAL_METRICS = ['hours', 'sessions', 'submissions', 'technique_mastery'] as const;
export type GoalMetric = (typeof GOAL_METRICS)[number];

/** Each athlete has one settings record, under this id. */
export const SETTINGS_ID = '5e771265-0000-4000-8000-000000000000';

export const DEFAULT_SETTINGS = { weekStart: null, weeklyTarget: 2, priorHours: 0 };

export const MAX_WEEKLY_TARGET = 21;
