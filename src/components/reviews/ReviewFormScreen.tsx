import { isOwner, LIMITS } from '@cobbletale/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { ApiError } from '@/api/apiError';
import {
  Button,
  ConfirmSheet,
  ListRow,
  Page,
  PageBody,
  PageFooter,
  StarPicker,
  StateMessage,
  Text,
  TextField,
  TitleBar,
  useIsCompact,
} from '@/design-system';
import { useExperience } from '@/hooks/useExperience';
import { useSession } from '@/hooks/useSession';
import { describeErrorCode, describeFieldError } from '@/i18n/errorMessages';

import { LoadFailure } from '../common/LoadFailure';
import { FormError } from '../forms/FormError';
import { navigateBack } from '../navigation/navigateBack';
import { ExperienceByline } from './ExperienceByline';
import { OwnReviewNotices } from './OwnReviewNotices';
import { useReviewForm } from './useReviewForm';

/** Fixed, so that a long review scrolls inside its field and the caret stays above the keyboard. */
const TEXT_FIELD_HEIGHT = { regular: 168, compact: 104 };

type ReviewFormScreenProps = { experienceId: string; initialStars: number | undefined };

export function ReviewFormScreen({
  experienceId,
  initialStars,
}: ReviewFormScreenProps): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const { user } = useSession();
  const { experience, error, refetch } = useExperience(experienceId);
  const form = useReviewForm(experienceId, initialStars);
  const isCompact = useIsCompact();
  const bodyRef = useRef<ScrollView>(null);
  const [confirmation, setConfirmation] = useState<'deletion' | 'discarding' | null>(null);

  const isEditing = form.ownReview.content !== null;
  const isOwnExperience = experience ? isOwner(user, experience) : false;
  const isUnavailable = !experience && !isEditing && error instanceof ApiError;
  const textError = form.errors.find(({ field }) => field === 'text');
  const titleBar = <TitleBar title={t(isEditing ? 'edit' : 'write')} onBack={navigateBack} />;

  function getTextHint(): string | undefined {
    if (form.ownReview.accepted?.hiddenReason) return undefined;
    if (form.submitAction === 'saveForLater') return t('form.offlineGuestHint');
    return user ? t('form.publicHint', { name: user.displayName }) : t('form.guestHint');
  }

  function submitReview(): void {
    if (form.values.stars === 0) bodyRef.current?.scrollTo({ y: 0 });
    form.submitReview();
  }

  if (isOwnExperience || isUnavailable) {
    return (
      <Page>
        {titleBar}
        <PageBody>
          {isOwnExperience ? (
            <StateMessage
              icon="mic"
              title={t('form.ownerTitle')}
              description={describeErrorCode('own_experience')}
            />
          ) : (
            <LoadFailure error={error} onRetry={refetch} />
          )}
        </PageBody>
      </Page>
    );
  }

  return (
    <Page>
      {titleBar}
      <PageBody ref={bodyRef} className="gap-5 pt-1" bottomClearance={0}>
        {experience && (
          <ExperienceByline
            title={experience.title}
            byline={experience.creatorName}
            coverUrl={experience.coverUrl}
          />
        )}
        <OwnReviewNotices ownReview={form.ownReview} />
        <View className="items-center gap-1 border-t border-line pt-5">
          <Text role="heading" variant="section" tone="accent" className="text-center">
            {t('form.question')}
          </Text>
          <StarPicker value={form.values.stars} onChange={(stars) => form.editDraft({ stars })} />
          {form.errors.some(({ field }) => field === 'stars') && (
            <FormError message={t('form.starsRequired')} className="text-center" />
          )}
        </View>
        <TextField
          label={t('yours')}
          value={form.values.text}
          placeholder={t('form.placeholder')}
          multiline
          style={{ height: TEXT_FIELD_HEIGHT[isCompact ? 'compact' : 'regular'] }}
          characterLimit={LIMITS.reviewText.max}
          error={textError && describeFieldError(textError)}
          hint={getTextHint()}
          onChangeText={(text) => form.editDraft({ text })}
        />
        {!isEditing && form.hasDraft && (
          <View className="-mt-2">
            <ListRow
              icon="trash-2"
              label={t('form.discardDraft')}
              trailing={null}
              onPress={() => setConfirmation('discarding')}
            />
          </View>
        )}
        {isEditing && (
          <View className="-mt-2">
            {form.hasChanges && (
              <ListRow
                icon="rotate-ccw"
                label={t('form.discardChanges')}
                trailing={null}
                onPress={form.discardChanges}
              />
            )}
            <ListRow
              icon="trash-2"
              tone="danger"
              label={t('deletion.action')}
              trailing={null}
              onPress={() => setConfirmation('deletion')}
            />
          </View>
        )}
      </PageBody>
      <PageFooter>
        <Button
          label={t(`form.${form.submitAction}`)}
          isBusy={form.isSubmitting}
          onPress={submitReview}
        />
      </PageFooter>
      {confirmation && (
        <ConfirmSheet
          title={t(`${confirmation}.title`)}
          description={t('deletion.body')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() => {
            setConfirmation(null);
            if (confirmation === 'deletion') form.deleteReview();
            else form.discardChanges();
          }}
          onClose={() => setConfirmation(null)}
        />
      )}
    </Page>
  );
}
