export { MonthPickerDialog } from './MonthPickerDialog';
