import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/button';
import { Text } from '@/components/base/text';
import { TextButton } from '@/components/base/text-button';
import { HealthNotice } from '@/components/health-notice';
import { DisplayPanel, DisplayTitle } from '@/components/layout/display-panel';
import { Row } from '@/components/layout/row';
import { Footer, Screen, ScrollContent } from '@/components/layout/screen';
import { useIsShortScreen } from '@/components/layout/screen-metrics';
import { SectionLabel } from '@/components/layout/section-label';
import { UnitControl } from '@/components/unit-control';
import { colors, spacing } from '@/constants/theme';
import type { WeightUnit } from '@/domain/body';

const TIMETABLE_ROWS = [
  { text: 'Mon  Push', length: '54 min' },
  { text: 'Tue  Pull', length: '51 min' },
  { text: 'Wed  Rest', length: '' },
  { text: 'Thu  Legs', length: '58 min' },
  { text: 'Fri  Upper', length: '45 min' },
];

function TimetableIllustration(): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <DisplayPanel style={!isShortScreen && styles.roomyPanel}>
      <DisplayTitle text="Ironweek" />
      <View aria-hidden>
        {TIMETABLE_ROWS.slice(0, isShortScreen ? 3 : undefined).map(({ text, length }) => (
          <Row key={text} isSpread style={styles.timetableRow}>
            <Text variant="displayMedium" color={length ? 'accent' : 'accentMuted'}>
              {text}
            </Text>
            <Text variant="displayMedium" color="accentMuted">
              {length}
            </Text>
          </Row>
        ))}
      </View>
    </DisplayPanel>
  );
}

function getLocaleUnit(): WeightUnit {
  return getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg';
}

export function WelcomeScreen(): ReactElement {
  const [unit, setUnit] = useState(getLocaleUnit);
  const isShortScreen = useIsShortScreen();
  return (
    <Screen>
      <ScrollContent>
        <TimetableIllustration />
        <Text variant="title" style={isShortScreen ? styles.compactTagline : styles.tagline}>
          {'Plan your week once.\nThen just press Start.'}
        </Text>
        <SectionLabel text="I lift in" />
        <UnitControl value={unit} onChange={setUnit} />
        <HealthNotice />
      </ScrollContent>
      <Footer>
        <Button
          label="Get started"
          onPress={() => router.navigate(`/onboarding/split?unit=${unit}`)}
        />
        <TextButton
          label="I already have an account"
          onPress={() => router.navigate(`/account?unit=${unit}`)}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  roomyPanel: { marginTop: spacing.xl, paddingHorizontal: 20, paddingTop: 20 },
  timetableRow: { paddingVertical: 7, borderTopWidth: 1, borderTopColor: colors.surface },
  compactTagline: { fontSize: 28, lineHeight: 34 },
  tagline: { marginTop: spacing.sm },
});
