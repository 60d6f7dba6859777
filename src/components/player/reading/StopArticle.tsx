import type { Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';

import { Text } from '@/design-system';
import { useSetting } from '@/hooks/useSetting';

import { PhotoPager } from '../photos/PhotoPager';
import { describeStopNumber } from '../stopLabels';
import { StopThumbnail } from '../StopThumbnail';
import { useTour } from '../useTour';
import { CalloutRow } from './CalloutRow';
import { QuizQuestion } from './QuizQuestion';

const LINE_HEIGHT_RATIO = 1.5;
const CALLOUT_FONT_REDUCTION = 2;
const LONG_TITLE_LENGTH = 40;

function createTextStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

type StopArticleProps = { stop: Stop };

/** All that a stop has to read and look at. */
export function StopArticle({ stop }: StopArticleProps): ReactElement {
  const { t } = useTranslation('player');
  const experience = useTour((tour) => tour.experience);
  const [fontSize] = useSetting('transcriptFontSize');
  const paragraphs = stop.text.split(/\n\s*\n/).filter(Boolean);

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
      {paragraphs.map((paragraph, index) => (
        <Text key={index} style={createTextStyle(fontSize)}>
          {paragraph}
        </Text>
      ))}
      {paragraphs.length === 0 && <Text tone="secondary">{t('reading.noText')}</Text>}
      {stop.photoUrls.length > 0 && (
        <View className="aspect-[7/6]">
          <PhotoPager stop={stop} fallbackUrl={experience.coverUrl} />
        </View>
      )}
      {stop.callouts.map((callout, index) => (
        <CalloutRow
          key={index}
          callout={callout}
          textStyle={createTextStyle(fontSize - CALLOUT_FONT_REDUCTION)}
        />
      ))}
      {stop.quiz && <QuizQuestion quiz={stop.quiz} />}
    </>
  );
}
