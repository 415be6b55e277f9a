import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/base/text';
import { DisplayPanel } from '@/components/layout/display-panel';
import { ListRow } from '@/components/layout/list-row';
import { Row } from '@/components/layout/row';
import { useIsShortScreen } from '@/components/layout/screen-metrics';
import { BarbellDiagram } from '@/components/plates/barbell-diagram';
import { spacing } from '@/constants/theme';

const BENEFITS = [
  {
    icon: 'trending-up',
    title: 'Progressive overload',
    subtitle: 'A little more weight when you hit every set',
  },
  {
    icon: 'cloud-done-outline',
    title: 'Your log on every phone',
    subtitle: 'Saved to your account',
  },
  { icon: 'calendar-outline', title: 'A full year of history', subtitle: 'Instead of 30 days' },
  { icon: 'eye-off-outline', title: 'No ads' },
] as const;

export function PremiumBenefits(): ReactElement {
  // A short screen needs the room for all three plans.
  const isCompact = useIsShortScreen();
  return (
    <>
      <DisplayPanel>
        <Row isSpread gap={0}>
          <View accessible role="heading">
            <Text variant="displayMedium" color="accentMuted">
              Ironweek
            </Text>
            <Text variant="displayHeading" color="accent" allowFontScaling={false}>
              Premium
            </Text>
          </View>
          <BarbellDiagram plates={[25, 20, 5, 1.25]} unit="kg" width={116} />
        </Row>
      </DisplayPanel>
      <View>
        {BENEFITS.map((benefit) => (
          <ListRow
            key={benefit.title}
            iconColor="accent"
            style={[styles.benefit, isCompact && styles.compactBenefit]}
            {...benefit}
            {...(isCompact && { subtitle: undefined })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  compactBenefit: { minHeight: 0, paddingVertical: spacing.xs },
  benefit: { minHeight: 44, gap: spacing.lg, paddingHorizontal: 6, paddingVertical: 5 },
});
