import type { Quiz } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useSetting';

import { ReadingText } from './ReadingText';

const MAX_GRID_OPTION_LENGTH = 24;
const MAX_GRID_FONT_SIZE = 20;

const OPTION_STYLES = {
  unchosen: { surface: 'bg-chip', tone: 'primary', icon: null },
  right: { surface: 'bg-success', tone: 'accent-ink', icon: 'check' },
  wrong: { surface: 'bg-danger/15', tone: 'danger', icon: 'x' },
} as const;

type QuizQuestionProps = { quiz: Quiz };

export function QuizQuestion({ quiz }: QuizQuestionProps): ReactElement {
  const { t } = useTranslation('player');
  const { device } = useRuntime().services;
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const [fontSize] = useSetting('transcriptFontSize');
  const isGrid =
    fontSize <= MAX_GRID_FONT_SIZE &&
    quiz.options.length % 2 === 0 &&
    quiz.options.every((option) => option.length <= MAX_GRID_OPTION_LENGTH);
  const verdict = chosenIndex === quiz.answerIndex ? 'right' : 'wrong';

  function chooseOption(index: number): void {
    setChosenIndex(index);
    void device.announce(
      index === quiz.answerIndex ? `${t('quiz.right')} ${quiz.explanation}` : t('quiz.wrong'),
    );
  }

  return (
    <View className="gap-1">
      <ReadingText role="heading" variant="section" tone="accent">
        {t('quiz.title')}
      </ReadingText>
      <ReadingText variant="heading">{quiz.question}</ReadingText>
      <View role="radiogroup" aria-label={quiz.question} className="my-2 flex-row flex-wrap gap-2">
        {quiz.options.map((option, index) => {
          const { surface, tone, icon } =
            OPTION_STYLES[index === chosenIndex ? verdict : 'unchosen'];
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === chosenIndex}
              className={`min-h-12 grow flex-row items-center justify-center gap-1.5 rounded-3xl px-4 py-1.5 ${isGrid ? 'basis-2/5' : 'basis-full'} ${surface}`}
              onPress={() => chooseOption(index)}
            >
              {icon && <Icon name={icon} size={16} tone={tone} />}
              <ReadingText variant="smallStrong" tone={tone} className="shrink text-center">
                {option}
              </ReadingText>
            </Touchable>
          );
        })}
      </View>
      <View className="min-h-10">
        {chosenIndex !== null && (
          <ReadingText variant="small" tone="secondary">
            <ReadingText variant="smallStrong" tone={verdict === 'right' ? 'success' : 'danger'}>
              {t(`quiz.${verdict}`)}
            </ReadingText>
            {verdict === 'right' && ` ${quiz.explanation}`}
          </ReadingText>
        )}
      </View>
    </View>
  );
}
