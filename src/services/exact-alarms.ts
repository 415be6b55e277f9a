import { Linking, Platform } from 'react-native';

/** From Android 14 (API 34), an alert can be late until the user allows exact alarms. */
export const NEEDS_EXACT_ALARM_ACCESS = Platform.OS === 'android' && Platform.Version >= 34;

export function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}
