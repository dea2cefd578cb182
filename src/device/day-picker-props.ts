export interface DayPickerProps {
  label: string;
  value: Date;
  earliest: Date;
  /** Gives some moment of the chosen day, in the device's zone. */
  onChange: (day: Date) => void;
}
