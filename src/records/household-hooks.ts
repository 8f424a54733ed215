import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Preferences } from '@/core/planners/preferences';

import {
  deleteLearner,
  preferencesOf,
  saveLearner,
  saveSettings,
  type Household,
  type Learner,
  type Settings,
} from './household';
import { useOpenRecords } from './provider';

// Each change shows at once and is written behind it.

export function useSettings(): Settings {
  return useStore(useOpenRecords().household, ({ settings }) => settings);
}

export function useChangeSettings(): (patch: Partial<Settings>) => void {
  const { outbox, household } = useOpenRecords();
  return (patch) => {
    household.setState(({ settings }) => ({ settings: { ...settings, ...patch } }));
    void outbox.post((tx) => saveSettings(tx, patch));
  };
}

export function useLearners(): Household['learners'] {
  return useStore(useOpenRecords().household, ({ learners }) => learners);
}

/** The id of a learner whose records are being looked at, which changes nobody's turn to practise. */
export const ViewedLearnerContext = createContext<string | undefined>(undefined);

/** The learner who is being looked at, or else the one who is practising now. */
export function useLearner(): Learner {
  const viewedId = useContext(ViewedLearnerContext);
  return useStore(
    useOpenRecords().household,
    ({ settings, learners }) =>
      learners.find(({ id }) => id === (viewedId ?? settings.learnerId)) ?? learners[0],
  );
}

interface LearnerEditor {
  /** Adds a learner, or replaces the one with the same id. Resolves after the first try to store it. */
  save(learner: Learner): Promise<void>;
  /** The last learner stays. */
  remove(id: string): void;
}

export function useLearnerEditor(): LearnerEditor {
  const { outbox, household } = useOpenRecords();
  const learners = useLearners();

  function show([first, ...others]: readonly Learner[]): boolean {
    if (first) household.setState({ learners: [first, ...others] });
    return first !== undefined;
  }

  return {
    save(learner) {
      const isNew = learners.every(({ id }) => id !== learner.id);
      show(
        isNew
          ? [...learners, learner]
          : learners.map((old) => (old.id === learner.id ? learner : old)),
      );
      return outbox.post((tx) => saveLearner(tx, learner));
    },
    remove(id) {
      if (show(learners.filter((learner) => learner.id !== id)))
        void outbox.post((tx) => deleteLearner(tx, id));
    },
  };
}

export function useChangeLearner(): (patch: Partial<Learner>) => Promise<void> {
  const learner = useLearner();
  const editor = useLearnerEditor();
  return (patch) => editor.save({ ...learner, ...patch });
}

/** How the current learner likes to practise, and the way to change that. */
export function usePreferences(): [Preferences, (patch: Partial<Preferences>) => void] {
  const preferences = preferencesOf(useLearner());
  const changeLearner = useChangeLearner();
  return [
    preferences,
    (patch) => changeLearner({ preferences: JSON.stringify({ ...preferences, ...patch }) }),
  ];
}
