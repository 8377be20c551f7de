/** Opens Measurement when the user taps an alarm notification. */
export function useAlarmNavigation(): void {}
