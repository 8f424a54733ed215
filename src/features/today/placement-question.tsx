import type { ReactElement } from 'react';

import { AbacusPicture } from '@/abacus/abacus-picture';
import { useTranslation } from '@/i18n';
import { Emblem } from '@/ui/art/emblem';
import { LinkRow } from '@/ui/controls/link-row';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';

interface PlacementQuestionProps {
  onBeginner: () => void;
  onPlacement: () => void;
}

const PICTURE_SIZE = 96;

export function PlacementQuestion({
  onBeginner,
  onPlacement,
}: PlacementQuestionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<Header title={t('course.areYouNew')} />}>
      <LinkRow
        testID="beginner"
        label={t('course.beginner')}
        picture={<Emblem name="new" size={PICTURE_SIZE} />}
        onPress={onBeginner}
      />
      <LinkRow
        testID="placement"
        label={t('course.notNew')}
        picture={<AbacusPicture value="168" rodCount={3} width={PICTURE_SIZE} />}
        onPress={onPlacement}
      />
    </ScrollScreen>
  );
}
