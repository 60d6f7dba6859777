import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { describeErrorCode } from '@/i18n/errorMessages';

import type { OwnReview } from './useOwnReview';

type OwnReviewNoticesProps = { ownReview: OwnReview };

/** Says why the user's review is not public: the server refused it, or a moderator hid it. */
export function OwnReviewNotices({
  ownReview: { accepted, pending },
}: OwnReviewNoticesProps): ReactElement {
  const { t } = useTranslation(['reviews', 'moderation']);
  return (
    <>
      {pending?.content && pending.refusalCode !== null && (
        <Banner
          icon="alert-circle"
          tone="danger"
          title={t('status.refused')}
          description={t('status.refusedBody', { cause: describeErrorCode(pending.refusalCode) })}
        />
      )}
      {accepted?.hiddenReason && (
        <Banner
          icon="eye-off"
          tone="danger"
          title={t('status.hidden')}
          description={t('status.hiddenBody', {
            reason: t(`moderation:reasons.${accepted.hiddenReason}`),
          })}
        />
      )}
    </>
  );
}
