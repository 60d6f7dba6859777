import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AudioReplacement } from '@/authoring/mediaImporter';
import { Button, ListRow, Sheet } from '@/design-system';

import type { DraftScreenProps } from '../editor/DraftGate';
import { formatStopReference } from '../editor/stopLabels';

type ReplaceAudioSheetProps = DraftScreenProps & {
  replacements: AudioReplacement[];
  onChoose: (choice: 'replace' | 'keep') => void;
};

export function ReplaceAudioSheet({
  draft,
  replacements,
  onChoose,
}: ReplaceAudioSheetProps): ReactElement {
  const { t } = useTranslation('create');
  return (
    <Sheet
      title={t('replacement.title', { count: replacements.length })}
      onClose={() => onChoose('keep')}
      footer={
        <>
          <Button label={t('replacement.replace')} onPress={() => onChoose('replace')} />
          <Button
            label={t('replacement.keep')}
            variant="secondary"
            onPress={() => onChoose('keep')}
          />
        </>
      }
    >
      {replacements.map(({ stopId, media }) => (
        <ListRow
          key={stopId}
          icon="refresh-cw"
          label={formatStopReference(draft.content, stopId)}
          description={t('replacement.file', { name: media.name })}
        />
      ))}
    </Sheet>
  );
}
