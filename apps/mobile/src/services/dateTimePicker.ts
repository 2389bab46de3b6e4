export interface DateTimeRequest {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  /** Not called if the user dismisses the picker. Only the part that `mode` names is meaningful. */
  onConfirm(value: Date): void;
}

export interface DateTimePicker {
  /** Opens a picker that shows Uruguay's time, whatever the phone's zone is. */
  openPicker(request: DateTimeRequest): void;
}
