import {
  clockText,
  parseLength,
  TIMING_LIMITS,
  TIMING_PRESETS,
  type Timing,
} from '@hub/domain/training/live/timing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changeLivePreferences } from '@/hooks/live/liveActions';
import { useLivePreferences } from '@/hooks/live/useLiveSession';
import { Field } from '../ui/Field';
import { Segmented } from '../ui/Segmented';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { Input } from '../ui/TextField';

type TypedLength = { minutes: string; seconds: string };
type TypedTiming = Record<keyof Timing, TypedLength>;

const PARTS = ['roundSec', 'restSec'] as const;
const UNITS = ['minutes', 'seconds'] as const;

const typedLength = (total: number): TypedLength => ({
  minutes: String(Math.floor(total / 60)),
  seconds: String(total % 60).padStart(2, '0'),
});
const typedTiming = ({ roundSec, restSec }: Timing): TypedTiming => ({
  roundSec: typedLength(roundSec),
  restSec: typedLength(restSec),
});

/** Follows `usual` until the athlete picks or types. `timing` is null while a length is not valid. */
export function useTimingForm(usual: Timing) {
  const [entered, setTyped] = useState<TypedTiming | null>(null);
  const typed = entered ?? typedTiming(usual);
  const read = (part: keyof Timing) => parseLength(part, typed[part].minutes, typed[part].seconds);
  const [roundSec, restSec] = [read('roundSec'), read('restSec')];
  const timing = roundSec === null || restSec === null ? null : { roundSec, restSec };
  return { typed, setTyped, timing, isValid: (part: keyof Timing) => read(part) !== null };
}

export function TimingFields({ form }: { form: ReturnType<typeof useTimingForm> }) {
  const { t } = useTranslation();
  const { bell } = useLivePreferences();
  const { typed, setTyped, timing, isValid } = form;
  function pickPreset(length: number) {
    const preset = TIMING_PRESETS.find(({ roundSec }) => roundSec === length);
    if (preset) setTyped(typedTiming(preset));
  }
  const rangeOf = (part: keyof Timing) =>
    t('live.timing.range', {
      min: clockText(TIMING_LIMITS[part].min),
      max: clockText(TIMING_LIMITS[part].max),
    });
  return (
    <View className="gap-4">
      <Segmented
        label={t('live.timing.presets')}
        options={TIMING_PRESETS.map(({ roundSec }) => roundSec)}
        labelOf={clockText}
        value={timing?.roundSec ?? null}
        onChange={pickPreset}
      />
      <View className="flex-row gap-4">
        {PARTS.map((part) => (
          <View key={part} className="flex-1">
            <Field label={t(`live.timing.${part}.label`)} error={isValid(part) ? undefined : rangeOf(part)}>
              <View className="flex-row items-center gap-1">
                {UNITS.map((unit) => (
                  <View key={unit} className="flex-1">
                    <Input
                      large
                      selectTextOnFocus
                      inputMode="decimal"
                      className="text-center"
                      label={t(`live.timing.${part}.${unit}`)}
                      invalid={!isValid(part)}
                      value={typed[part][unit]}
                      onChange={(text) => setTyped({ ...typed, [part]: { ...typed[part], [unit]: text } })}
                    />
                    <Text variant="caption" className="text-center">
                      {t(`live.timing.${unit}`)}
                    </Text>
                  </View>
                ))}
              </View>
            </Field>
          </View>
        ))}
      </View>
      <SwitchRow
        label={t('live.timing.bell')}
        hint={t('live.timing.bellHint')}
        value={bell}
        onChange={(on) => changeLivePreferences({ bell: on })}
      />
    </View>
  );
}
