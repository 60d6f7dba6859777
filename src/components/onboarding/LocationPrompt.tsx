import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, PageFooter } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { NearbyIllustration } from './NearbyIllustration';
import { WelcomeHeader } from './WelcomeHeader';
import { WelcomePanel } from './WelcomePanel';

type LocationPromptProps = { onFinish: () => void };

/** Says why the app uses location before the system asks. Any answer leads on. */
export function LocationPrompt({ onFinish }: LocationPromptProps): ReactElement {
  const { t } = useTranslation(['explore', 'common']);
  const { position } = useRuntime();
  const [isRequesting, setIsRequesting] = useState(false);

  function requestAccess(): void {
    setIsRequesting(true);
    void position.requestAccess().finally(onFinish);
  }

  return (
    <>
      <WelcomeHeader />
      <WelcomePanel
        isAnnounced
        title={t('welcome.location.title')}
        body={t('welcome.location.body')}
      >
        <NearbyIllustration />
      </WelcomePanel>
      <PageFooter className="mt-2">
        <Button
          icon="navigation"
          label={t('welcome.location.allow')}
          isBusy={isRequesting}
          onPress={requestAccess}
        />
        <Button variant="plain" size="small" label={t('common:notNow')} onPress={onFinish} />
      </PageFooter>
    </>
  );
}
