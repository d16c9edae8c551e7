import { View } from 'react-native';

const FILLS = { accent: 'bg-accent', second: 'bg-second', warm: 'bg-warm', muted: 'bg-muted' };

interface Props {
  /** From 0 to 1. */
  share: number;
  /** Leave it out when text beside the bar says the same. */
  label?: string;
  tone?: keyof typeof FILLS;
}

export function ProgressBar({ share, label, tone = 'accent' }: Props) {
  const percent = Math.max(0, Math.min(1, share || 0)) * 100;
  const access = label
    ? ({
        role: 'progressbar',
        'aria-label': label,
        'aria-valuenow': Math.round(percent),
        'aria-valuemin': 0,
        'aria-valuemax': 100,
      } as const)
    : { 'aria-hidden': true };
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-track" {...access}>
      <View className={`h-full rounded-full ${FILLS[tone]}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
