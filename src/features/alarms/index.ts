export { AlarmEditScreen } from './AlarmEditScreen';
export { AlarmSection } from './AlarmSection';
export { PausedAlarmsNotice } from './PausedAlarmsNotice';
export { useAlarmNavigation } from './useAlarmNavigation';
