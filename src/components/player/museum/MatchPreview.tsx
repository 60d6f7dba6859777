import { formatClock, type KeypadMatch, type Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaPicture } from '@/components/common/MediaPicture';
import { Icon, Text, useIsCompact } from '@/design-system';

import { useTour } from '../useTour';

const MESSAGE_KEYS = { empty: 'idle', incomplete: 'incomplete', missing: 'missing' } as const;

type MatchPreviewProps = { match: KeypadMatch<Stop>; entry: string };

/** The stop that the entry names, or why there is none. Its size is the same in every state. */
export function MatchPreview({ match, entry }: MatchPreviewProps): ReactElement {
  const { t } = useTranslation('player');
  const isCompact = useIsCompact();
  const coverUrl = useTour(({ experience }) => experience.coverUrl);

  const { title, detail, photoUrl } =
    match.kind === 'found'
      ? {
          title: match.stop.title,
          detail: [t('stopNumber', { number: entry }), formatClock(match.stop.audioSec)].join(
            ' · ',
          ),
          photoUrl: match.stop.photoUrls[0] ?? coverUrl,
        }
      : {
          title: t(`keypad.${MESSAGE_KEYS[match.kind]}Title`, { number: entry }),
          detail: t(`keypad.${MESSAGE_KEYS[match.kind]}Advice`, { number: entry }),
          photoUrl: coverUrl,
        };
  const isDimmed = match.kind === 'missing' || match.kind === 'incomplete';

  return (
    <View
      className={`grow overflow-hidden rounded-card border bg-raised ${match.kind === 'missing' ? 'border-danger' : 'border-line'} ${isCompact ? 'flex-row' : ''}`}
    >
      <MediaPicture
        url={photoUrl}
        size="small"
        placeholderIcon="headphones"
        className={`${isCompact ? 'w-24' : 'flex-1'} ${isDimmed ? 'opacity-25' : ''}`}
      />
      <View
        className={`min-h-16 flex-row items-center gap-1.5 px-4 py-1.5 ${isCompact ? 'flex-1' : ''}`}
      >
        <View accessible className="flex-1">
          <Text
            variant="heading"
            tone={match.kind === 'missing' ? 'danger' : 'primary'}
            numberOfLines={isCompact ? 2 : 1}
          >
            {title}
          </Text>
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {detail}
          </Text>
        </View>
        {match.kind === 'found' && <Icon name="check" size={18} tone="success" />}
        {match.kind === 'found' && !isCompact && (
          <Text variant="smallStrong" tone="success">
            {t('keypad.match')}
          </Text>
        )}
      </View>
    </View>
  );
}
