import { useState } from 'react';
import { useStore } from 'zustand';

import { toggleItem } from '@/domain/lists';
import type { Session } from '@/domain/session';
import {
  applyOverload,
  getOverloadSuggestions,
  type OverloadSuggestion,
} from '@/domain/summary/overload';
import { applyPlanChanges, type PlanChange } from '@/domain/summary/plan-change';
import { getPlanChanges } from '@/domain/summary/plan-changes';
import type { Workout } from '@/domain/workout';
import { useBodyStats, useWorkouts } from '@/store/selectors';
import { useStores } from '@/store/stores-context';
import { usePremium } from '@/store/use-premium';

interface RaiseChoice {
  isRaised: boolean;
  /** Present if the user typed a weight instead of the suggested one. */
  raisedKg?: number;
}

export interface PlanChoices {
  changes: (PlanChange & { isSelected: boolean })[];
  suggestions: (OverloadSuggestion & { isRaised: boolean })[];
  toggleChange: (changeId: string) => void;
  chooseRaise: (entryId: string, choice: RaiseChoice) => void;
  applyChoices: (workout: Workout) => Workout;
}

/** What the user has chosen to carry from `session` into its workout. */
export function usePlanChoices(session: Session): PlanChoices {
  const { unit } = useBodyStats();
  const { isPremium } = usePremium();
  const workoutExists = useWorkouts().some(({ id }) => id === session.workoutId);
  const plan = useStore(useStores().currentSession, (state) => (workoutExists ? state.plan : null));
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const [raiseChoices, setRaiseChoices] = useState<Record<string, RaiseChoice>>({});

  const changes = (plan ? getPlanChanges(plan, session, unit) : []).map((change) => ({
    ...change,
    isSelected: change.isSelectedByDefault !== toggledIds.includes(change.id),
  }));
  const selectedChanges = changes.filter((change) => change.isSelected);
  const suggestions = (
    plan && isPremium
      ? getOverloadSuggestions(plan, applyPlanChanges(plan, selectedChanges), session, unit)
      : []
  ).map((suggestion) => ({ ...suggestion, isRaised: false, ...raiseChoices[suggestion.entry.id] }));

  return {
    changes,
    suggestions,
    toggleChange: (changeId) => setToggledIds(toggleItem(toggledIds, changeId)),
    chooseRaise: (entryId, choice) =>
      setRaiseChoices((choices) => ({ ...choices, [entryId]: { ...choices[entryId], ...choice } })),
    applyChoices: (workout) =>
      suggestions
        .filter((suggestion) => suggestion.isRaised)
        .reduce(
          (raised, suggestion) => applyOverload(raised, suggestion, unit),
          applyPlanChanges(workout, selectedChanges),
        ),
  };
}
