import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/base/button';
import { Fill, Row } from '@/components/layout/row';
import { Footer } from '@/components/layout/screen';
import type { Step } from '@/domain/logging/steps';
import type { CurrentSession } from '@/domain/session';
import { useStores } from '@/store/stores-context';

import { RestBanner } from './rest-banner';
import { useSessionActions } from './use-session-actions';

/** A second press within this time is an accident, and would log the following set too. */
const DOUBLE_PRESS_MS = 500;

interface SessionFooterProps {
  session: CurrentSession;
  focusedStep: Step | null;
  /** Set while another entry is shown. It replaces Done, which would log a set that is not visible. */
  onReturn?: () => void;
  onDone: () => void;
  onFinish: () => void;
  children: ReactNode;
}

export function SessionFooter({
  session,
  focusedStep,
  onReturn,
  onDone,
  onFinish,
  children,
}: SessionFooterProps): ReactElement {
  const { currentSession } = useStores();
  const canUndo = useStore(currentSession, ({ undoStack }) => undoStack.length > 0);
  const { completeSet } = useSessionActions();
  const lastPressMsRef = useRef(-Infinity);

  function handlePrimaryPress(): void {
    if (performance.now() - lastPressMsRef.current < DOUBLE_PRESS_MS) return;
    lastPressMsRef.current = performance.now();
    if (onReturn) return onReturn();
    if (!focusedStep) return onFinish();
    completeSet(focusedStep.set.id);
    onDone();
  }

  return (
    <Footer>
      {children}
      {session.rest && <RestBanner rest={session.rest} />}
      <Row>
        <Button
          aria-label="Undo"
          icon="arrow-undo"
          variant="secondary"
          disabled={!canUndo}
          style={styles.undo}
          onPress={currentSession.undo}
        />
        <Fill>
          {onReturn ? (
            <Button label="Back to current set" onPress={handlePrimaryPress} />
          ) : (
            <Button
              label={focusedStep ? 'Done' : 'Finish workout'}
              icon={focusedStep ? 'checkmark-sharp' : 'flag'}
              onPress={handlePrimaryPress}
            />
          )}
        </Fill>
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({ undo: { width: 64 } });
