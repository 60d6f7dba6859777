import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button, PageFooter } from '@/design-system';

import arrivePicture from '../../../assets/onboarding/arrive.webp';
import museumPicture from '../../../assets/onboarding/museum.webp';
import recordPicture from '../../../assets/onboarding/record.webp';
import { PanelIllustration } from './PanelIllustration';
import { WelcomeHeader } from './WelcomeHeader';
import { WelcomePanel } from './WelcomePanel';

const PANELS = [
  { name: 'arrive', picture: arrivePicture, icon: 'map-pin', tone: 'success' },
  { name: 'museum', picture: museumPicture, icon: 'hash', tone: 'info' },
  { name: 'record', picture: recordPicture, icon: 'mic', tone: 'danger' },
] as const;

type WelcomePagerProps = { onFinish: () => void };

export function WelcomePager({ onFinish }: WelcomePagerProps): ReactElement {
  const { t } = useTranslation('explore', { keyPrefix: 'welcome' });
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const isLastPanel = currentIndex >= PANELS.length - 1;

  function showNextPanel(): void {
    scrollViewRef.current?.scrollTo({ x: (currentIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <>
      <WelcomeHeader
        trailing={<Button variant="overlay" size="small" label={t('skip')} onPress={onFinish} />}
      />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={() =>
          scrollViewRef.current?.scrollTo({ x: currentIndex * width, animated: false })
        }
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {PANELS.map(({ name, ...illustration }, index) => (
          <View
            key={name}
            aria-hidden={index !== currentIndex}
            className="h-full"
            style={{ width }}
          >
            <WelcomePanel
              title={t(`${name}.title`)}
              body={t(`${name}.body`)}
              isAnnounced={index > 0 && index === currentIndex}
            >
              <PanelIllustration
                {...illustration}
                status={t(`${name}.status`)}
                caption={t(`${name}.caption`)}
              />
            </WelcomePanel>
          </View>
        ))}
      </ScrollView>
      <PageFooter>
        <View
          accessible
          role="img"
          aria-label={t('progress', { current: currentIndex + 1, total: PANELS.length })}
          className="flex-row justify-center gap-1.5 py-2"
        >
          {PANELS.map(({ name }, index) => (
            <View
              key={name}
              className={`h-2 rounded-full ${index === currentIndex ? 'w-6 bg-accent' : 'w-2 bg-muted'}`}
            />
          ))}
        </View>
        <Button
          label={t(isLastPanel ? 'start' : 'next')}
          onPress={isLastPanel ? onFinish : showNextPanel}
        />
      </PageFooter>
    </>
  );
}
