import { isOwner, LIMITS } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
const TEXT_FIELD_STYLE = { height: 168 };

type ReviewFormScreenProps = { experienceId: string; initialStars: number | undefined };

export function ReviewFormScreen({
  experienceId,
  initialStars,
}: ReviewFormScreenProps): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const { status, user } = useSession();
  const { experience, error, refetch } = useExperience(experienceId);
  const form = useReviewForm(experienceId, initialStars);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const isEditing = form.ownReview.content !== null;
  const isOwnExperience = experience ? isOwner(user, experience) : false;
  const isUnavailable = !experience && !isEditing && error instanceof ApiError;
  const textError = form.errors.find(({ field }) => field === 'text');
  const submitLabel = t(isEditing ? 'form.save' : 'form.post');
  const titleBar = <TitleBar title={t(isEditing ? 'edit' : 'write')} onBack={navigateBack} />;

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
      <PageBody className="gap-5 pt-1" bottomClearance={0}>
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
        </View>
        <TextField
          label={t('yours')}
          value={form.values.text}
          placeholder={t('form.placeholder')}
          multiline
          style={TEXT_FIELD_STYLE}
          characterLimit={LIMITS.reviewText.max}
          error={textError && describeFieldError(textError)}
          hint={user ? t('form.publicHint', { name: user.displayName }) : t('form.guestHint')}
          onChangeText={(text) => form.editDraft({ text })}
        />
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
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </View>
        )}
      </PageBody>
      <PageFooter>
        {form.errors.some(({ field }) => field === 'stars') && (
          <FormError message={t('form.starsRequired')} className="text-center" />
        )}
        <Button
          label={status === 'signed_in' ? submitLabel : t('form.signInToPost')}
          isBusy={form.isSubmitting}
          onPress={form.submitReview}
        />
      </PageFooter>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('deletion.title')}
          description={t('deletion.body')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() => {
            setIsConfirmingDeletion(false);
            form.deleteReview();
          }}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Page>
  );
}
