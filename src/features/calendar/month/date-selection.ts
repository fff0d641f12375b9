export interface DateSelection {
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}
