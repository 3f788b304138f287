export const PICKER_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' } as const;

export interface DatePickerProps {
  isVisible: boolean;
  title: string;
  mode?: keyof typeof PICKER_FORMATS;
  /** "YYYY-MM-DD", or "HH:mm" in the `time` mode. Null starts at the present. */
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}
