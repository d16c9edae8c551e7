import type { Badge, BadgeMeasure } from '@hub/domain/progress/badges';
import { View } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';

const DISCS = {
  accent: 'border-accent/40 bg-accent/10',
  second: 'border-second/40 bg-second/10',
  warm: 'border-warm/40 bg-warm/10',
};

const LOOKS: Record<BadgeMeasure, [IconName, keyof typeof DISCS]> = {
  sessions: ['calendar', 'second'],
  hours: ['ribbon', 'accent'],
  streak: ['flame', 'warm'],
  weeks: ['infinite', 'warm'],
  rounds: ['stopwatch', 'second'],
  subs: ['flash', 'accent'],
  partners: ['people', 'second'],
  techniques: ['library', 'accent'],
  mastery: ['school', 'accent'],
  goals: ['flag', 'warm'],
  checkIns: ['qr-code', 'second'],
};

export function Medal({ badge }: { badge: Badge }) {
  const [icon, tone] = LOOKS[badge.measure];
  return (
    <View
      className={`h-12 w-12 items-center justify-center rounded-full border ${badge.earnedOn ? DISCS[tone] : 'border-track bg-raised'}`}
    >
      {badge.earnedOn ? <Icon name={icon} size={24} tone={tone} /> : <Icon name="lock-closed" />}
    </View>
  );
}
