export interface WallClockPickerProps {
  title: string;
  mode: 'date' | 'time';
  /** A timestamp whose UTC fields are the date and time to show, whatever the phone's own time zone is. */
  wallClockMs: number;
  onChange: (wallClockMs: number) => void;
  onClose: () => void;
}
