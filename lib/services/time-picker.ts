import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** Local `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
  /** Called by a picker that is a dialog once it closes. An inline picker stays until unmounted. */
  onClose: () => void;
}

/** Mounted only while the user is choosing a time. */
export type TimePicker = ComponentType<TimePickerProps>;
