import type { Callout } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/design-system';

import { CalloutRow } from '../reading/CalloutRow';

type CalloutSheetProps = { callouts: Callout[]; onClose: () => void };

export function CalloutSheet({ callouts, onClose }: CalloutSheetProps): ReactElement {
  const { t } = useTranslation('player');
  return (
    <Sheet title={t('calloutsTitle')} className="gap-4 pt-2" onClose={onClose}>
      {callouts.map((callout, index) => (
        <CalloutRow key={index} callout={callout} />
      ))}
    </Sheet>
  );
}
