import type { Experience, Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/design-system';

import { PhotoPager } from '../photos/PhotoPager';
import { describeStopNumber, getRoomHint } from '../stopLabels';
import { StopThumbnail } from '../StopThumbnail';
import { CalloutRow } from './CalloutRow';
import { QuizQuestion } from './QuizQuestion';
import { ReadingText } from './ReadingText';

const LONG_TITLE_LENGTH = 40;

type StopArticleProps = { experience: Experience; stop: Stop };

/** All that a stop has to read and look at. */
export function StopArticle({ experience, stop }: StopArticleProps): ReactElement {
  const { t } = useTranslation('player');
  const paragraphs = stop.text.split(/\n\s*\n/).filter(Boolean);
  const roomHint = getRoomHint(stop);

  return (
    <>
      <View className="flex-row items-center gap-3.5">
        <StopThumbnail stop={stop} className="h-[60px] w-[60px]" />
        <View className="flex-1">
          <Text variant="small" tone="secondary">
            {describeStopNumber(stop, experience)}
          </Text>
          <Text
            role="heading"
            variant={stop.title.length > LONG_TITLE_LENGTH ? 'section' : 'title'}
          >
            {stop.title}
          </Text>
        </View>
      </View>
      {roomHint ? (
        <View className="flex-row items-center gap-2.5">
          <Icon name="map-pin" size={18} tone="accent" />
          <ReadingText variant="small" tone="secondary" className="flex-1">
            {roomHint}
          </ReadingText>
        </View>
      ) : null}
      {paragraphs.map((paragraph, index) => (
        <ReadingText key={index}>{paragraph}</ReadingText>
      ))}
      {paragraphs.length === 0 && <ReadingText tone="secondary">{t('reading.noText')}</ReadingText>}
      {stop.photoUrls.length > 0 && (
        <PhotoPager stop={stop} fallbackUrl={experience.coverUrl} isInArticle />
      )}
      {stop.callouts.map((callout, index) => (
        <CalloutRow key={index} callout={callout} />
      ))}
      {stop.quiz && <QuizQuestion quiz={stop.quiz} />}
    </>
  );
}
