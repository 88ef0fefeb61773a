import type { ComponentType } from 'react';

/** `value` is a Day in date mode and a TimeOfDay in time mode. */
export interface DateRequest {
  mode: 'date' | 'time';
  value: string;
  label: string;
  locale: string;
  dark: boolean;
}

/** Android has a dialog of its own. iOS has a wheel, which goes in the app's dialog. */
export type DatePicker =
  | { open(request: DateRequest): Promise<string | null> }
  | { Wheel: ComponentType<DateRequest & { onChange(value: string): void }> };
