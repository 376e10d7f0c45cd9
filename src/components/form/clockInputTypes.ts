export interface ClockInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, in no time zone. */
  value: string | null;
  onChange: (value: string) => void;
  /** Makes it optional. */
  onClear?: (() => void) | undefined;
}
