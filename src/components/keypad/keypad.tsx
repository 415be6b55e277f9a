import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, sizes, spacing } from '@/constants/theme';
import { appendCharacter, type NumberRange, stepNumber } from '@/domain/number-input';
import { playHaptic } from '@/services/haptics';

import { Icon, type IconName } from '../base/icon';
import { RaisedPressable } from '../base/raised-pressable';
import { Text } from '../base/text';
import { Row } from '../layout/row';
import { useIsShortScreen } from '../layout/screen-metrics';

export interface KeypadInput {
  text: string;
  /** True while the next digit replaces `text` instead of extending it. */
  isReplacing: boolean;
}

export function createKeypadInput(value: number | null): KeypadInput {
  return { text: String(value ?? ''), isReplacing: true };
}

interface KeyProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

function Key({ label, icon, color = 'text', disabled, onPress }: KeyProps): ReactElement {
  const height = useIsShortScreen() ? sizes.touchTarget - sizes.buttonEdge : 52;
  return (
    <RaisedPressable
      aria-label={label}
      isPrimary={color === 'onAccent'}
      height={height}
      radius={radii.input}
      disabled={disabled}
      style={styles.key}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      {icon ? (
        <Icon name={icon} size={22} color={color} />
      ) : (
        <Text variant={color === 'text' ? 'heading' : 'subheading'} color={color} numberOfLines={1}>
          {label}
        </Text>
      )}
    </RaisedPressable>
  );
}

interface KeypadProps {
  input: KeypadInput;
  range: NumberRange;
  /** The key above OK, which is Clear by default. */
  extraKey?: Pick<KeyProps, 'label' | 'onPress'>;
  onChange: (input: KeypadInput) => void;
  onConfirm: () => void;
}

export function Keypad({ input, range, extraKey, onChange, onConfirm }: KeypadProps): ReactElement {
  function setText(text: string): void {
    onChange({ text, isReplacing: false });
  }
  function createCharacterKey(character: string): KeyProps {
    return {
      label: character,
      disabled: character === '.' && !range.allowsDecimals,
      onPress: () => setText(appendCharacter(input.isReplacing ? '' : input.text, character)),
    };
  }
  function createStepKey(sign: string, direction: 1 | -1): KeyProps {
    return {
      label: `${sign}${range.step}`,
      color: 'accent',
      onPress: () => onChange(createKeypadInput(stepNumber(Number(input.text), direction, range))),
    };
  }

  const rows: KeyProps[][] = [
    [...[...'123'].map(createCharacterKey), createStepKey('+', 1)],
    [...[...'456'].map(createCharacterKey), createStepKey('−', -1)],
    [
      ...[...'789'].map(createCharacterKey),
      { label: 'Clear', color: 'accent', onPress: () => setText(''), ...extraKey },
    ],
    [
      ...[...'.0'].map(createCharacterKey),
      {
        label: 'Delete digit',
        icon: 'backspace-outline',
        onPress: () => setText(input.text.slice(0, -1)),
      },
      { label: 'OK', color: 'onAccent', onPress: onConfirm },
    ],
  ];
  return (
    <View role="group" aria-label="Keypad" style={styles.keypad}>
      {rows.map((keys, rowIndex) => (
        <Row key={rowIndex} gap={spacing.sm}>
          {keys.map((keyProps, columnIndex) => (
            <Key key={columnIndex} {...keyProps} />
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ keypad: { gap: 6 }, key: { flex: 1 } });
