import type { DateInputProps } from './DateInput';

export function DateInput({ label, value, onChange, min, max, autoOpen }: DateInputProps) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={min}
      max={max}
      autoFocus={autoOpen}
      onChange={(event) => onChange(event.target.value)}
      className="min-h-[46px] w-full min-w-0 rounded bg-raised px-3 font-sans text-[16px] text-text"
    />
  );
}
