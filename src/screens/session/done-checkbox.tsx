import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/components/base/entrance';
import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { joinClauses } from '@/domain/text/quantities';

export const DONE_CHECKBOX_WIDTH = 48;

interface DoneCheckboxProps {
  setLabel: string;
  isCompleted: boolean;
  isFocused: boolean;
  isRecord: boolean;
  onPress: () => void;
}

export function DoneCheckbox({
  setLabel,
  isCompleted,
  isFocused,
  isRecord,
  onPress,
}: DoneCheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isCompleted}
      aria-label={joinClauses(`${setLabel} done`, isRecord && 'new record')}
      style={[
        styles.checkbox,
        isFocused && styles.focused,
        isCompleted && styles.completed,
        isRecord && styles.record,
      ]}
      onPress={onPress}
    >
      {isCompleted ? (
        <Entrance animation="zoom">
          <Icon
            name={isRecord ? 'star' : 'checkmark-sharp'}
            size={22}
            color={isRecord ? 'personalRecord' : 'success'}
          />
        </Entrance>
      ) : (
        <Icon name="checkmark-sharp" size={22} color={isFocused ? 'accent' : 'textMuted'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: DONE_CHECKBOX_WIDTH,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.transparent },
  completed: { backgroundColor: colors.successTrack },
  record: { backgroundColor: colors.personalRecordTrack },
});
