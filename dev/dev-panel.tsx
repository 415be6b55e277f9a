import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PillButton } from '@/components/base/pill-button';
import { Caption, Text } from '@/components/base/text';
import { Row } from '@/components/layout/row';
import { SectionLabel } from '@/components/layout/section-label';
import { colors, spacing } from '@/constants/theme';
import { createStores } from '@/store/create-stores';
import { loadStores } from '@/store/load-stores';

import type { DevServices } from './dev-services';
import { FakeNotifier } from './FakeNotifier';
import { loadScenario, SCENARIOS } from './scenarios';
import { signInWithTestLogin, TEST_EMAILS } from './test-logins';

interface ActionGroupProps<Label extends string> {
  title: string;
  labels: readonly Label[];
  onPress: (label: Label) => void;
}

function ActionGroup<Label extends string>({
  title,
  labels,
  onPress,
}: ActionGroupProps<Label>): ReactElement {
  return (
    <>
      <SectionLabel text={title} />
      <Row gap={spacing.xs} style={styles.actions}>
        {labels.map((label) => (
          <PillButton key={label} label={label} isSmall onPress={() => onPress(label)} />
        ))}
      </Row>
    </>
  );
}

interface DevPanelProps {
  services: DevServices;
  relaunchAfter: (changeStorage: () => Promise<void>) => void;
  onClose: () => void;
}

export function DevPanel({ services, relaunchAfter, onClose }: DevPanelProps): ReactElement {
  const { billing, notifier } = services;
  const [status, setStatus] = useState('A scenario replaces everything stored on this device.');

  async function signIn(email: string): Promise<void> {
    const stores = createStores(services);
    await loadStores(stores);
    await signInWithTestLogin(stores, email);
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Row isSpread>
        <Text variant="title">Dev panel</Text>
        <PillButton label="Close" onPress={onClose} />
      </Row>
      <Caption>{status}</Caption>
      <ActionGroup
        title="Load a scenario"
        labels={Object.keys(SCENARIOS)}
        onPress={(name) => relaunchAfter(() => loadScenario(name, services))}
      />
      <ActionGroup
        title="Sign in"
        labels={TEST_EMAILS}
        onPress={(email) => relaunchAfter(() => signIn(email))}
      />
      <ActionGroup
        title="Store"
        labels={['success', 'cancel', 'failure', 'pending', 'lapse']}
        onPress={(label) => {
          if (label === 'lapse') billing.lapsePurchase();
          else billing.setBehavior(label);
          setStatus(`Store: ${label}`);
        }}
      />
      <ActionGroup
        title="Notification"
        labels={['fire']}
        onPress={() => {
          if (notifier instanceof FakeNotifier)
            setStatus(notifier.fireNotification()?.text ?? 'Nothing is scheduled.');
          else void notifier.scheduleAt(new Date(Date.now() + 3000), 'Test notification');
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 64 },
  actions: { flexWrap: 'wrap' },
});
