import {
  deleteLearner,
  saveLearner,
  saveSettings,
  type Household,
  type Learner,
  type Settings,
} from './household';
import { useStore } from './provider';

// Each change shows at once and is written behind it.

export function useSettings(): Settings {
  return useStore().household.settings;
}

export function useChangeSettings(): (patch: Partial<Settings>) => void {
  const { outbox, setHousehold } = useStore();
  return (patch) => {
    setHousehold((household) => ({ ...household, settings: { ...household.settings, ...patch } }));
    void outbox.post((tx) => saveSettings(tx, patch));
  };
}

export function useLearners(): Household['learners'] {
  return useStore().household.learners;
}

/** The learner who is practising now. */
export function useLearner(): Learner {
  const { settings, learners } = useStore().household;
  return learners.find(({ id }) => id === settings.learnerId) ?? learners[0];
}

interface LearnerEditor {
  /** Adds a learner, or replaces the one with the same id. */
  save(learner: Learner): void;
  /** The last learner stays. */
  remove(id: string): void;
}

export function useLearnerEditor(): LearnerEditor {
  const { outbox, household, setHousehold } = useStore();
  const { learners } = household;

  function show([first, ...others]: readonly Learner[]): boolean {
    if (first) setHousehold(({ settings }) => ({ settings, learners: [first, ...others] }));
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
      void outbox.post((tx) => saveLearner(tx, learner));
    },
    remove(id) {
      if (show(learners.filter((learner) => learner.id !== id)))
        void outbox.post((tx) => deleteLearner(tx, id));
    },
  };
}

export function useChangeLearner(): (patch: Partial<Learner>) => void {
  const learner = useLearner();
  const editor = useLearnerEditor();
  return (patch) => editor.save({ ...learner, ...patch });
}
