export { AlarmEditScreen } from './AlarmEditScreen';
export { AlarmSection } from './AlarmSection';
export { useAlarmNavigation } from './useAlarmNavigation';
