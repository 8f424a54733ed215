import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { ParentalGate } from '@/features/gate';
import { useTranslation } from '@/i18n';
import { newLearner, PICTURES, useLearnerEditor, type Learner } from '@/records';
import { Portrait } from '@/ui/art/portrait';
import { Button } from '@/ui/controls/button';
import { ConfirmByWord } from '@/ui/controls/confirm-by-word';
import { Header } from '@/ui/layout/header';
import { LinkRow } from '@/ui/controls/link-row';
import { ScrollScreen } from '@/ui/layout/screen';

import { useNamedLearners } from './identity';
import { LearnerForm } from './learner-form';

export function LearnersScreen(): ReactElement {
  return (
    <ParentalGate>
      <LearnerList />
    </ParentalGate>
  );
}

function LearnerList(): ReactElement {
  const { t } = useTranslation();
  const learners = useNamedLearners();
  const editor = useLearnerEditor();
  const [open, setOpen] = useState<{ learner: Learner; isRemoving?: boolean }>();
  const close = (): void => setOpen(undefined);
  const stored = learners.find(({ learner }) => learner.id === open?.learner.id);
  const unusedPicture = PICTURES.find((picture) =>
    learners.every(({ learner }) => learner.picture !== picture),
  );
  return (
    <ScrollScreen
      header={<Header title={t('learners.title')} />}
      footer={
        <Button
          testID="add-learner"
          icon={Plus}
          label={t('learners.add')}
          onPress={() => setOpen({ learner: newLearner('', unusedPicture ?? PICTURES[0]) })}
        />
      }
    >
      {learners.map(({ learner, name }, index) => (
        <LinkRow
          key={learner.id}
          testID={`edit-learner-${index + 1}`}
          picture={<Portrait animal={learner.picture} size={52} />}
          label={name}
          detail={t('common.grade', { grade: learner.grade })}
          onPress={() => setOpen({ learner })}
        />
      ))}
      {open && !open.isRemoving && (
        <LearnerForm
          learner={open.learner}
          takenNames={learners.filter((other) => other !== stored).map(({ name }) => name)}
          onSave={(learner) => {
            editor.save(learner);
            close();
          }}
          onCancel={close}
          onRemove={
            stored && learners.length > 1 ? () => setOpen({ ...open, isRemoving: true }) : undefined
          }
        />
      )}
      {open?.isRemoving && (
        <ConfirmByWord
          title={t('learners.remove')}
          warning={t('learners.removeWarning', { name: stored?.name })}
          onConfirm={() => {
            editor.remove(open.learner.id);
            close();
          }}
          onCancel={close}
        />
      )}
    </ScrollScreen>
  );
}
