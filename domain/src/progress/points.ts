export const POINTS = { minutesPerPoint: 10, checkIn: 5, goal: 20 } as const;

export const sessionPoints = (durationMin: number): number =>
  Math.floor(durationMin / POINTS.minutesPerPoint);
