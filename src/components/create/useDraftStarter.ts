import { getInstitutionFields, type ExperienceType } from '@cobbletale/domain';
import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useInstitutionRequest } from '@/components/account/useInstitutionRequest';
import { useRuntime } from '@/hooks/useRuntime';

import { getDraftHref } from './editorRoutes';

/** Returns the function that creates a draft of `type` and opens its first step. */
export function useDraftStarter(): (type: ExperienceType) => void {
  const { i18n } = useTranslation();
  const { authoring } = useRuntime();
  const navigation = useNavigation();
  const institution = useInstitutionRequest().request;
  return (type) => {
    // A second tap would replace the draft that the first one opened.
    if (!navigation.isFocused()) return;
    const id = authoring.createDraft(type, i18n.language, getInstitutionFields(type, institution));
    router.push(getDraftHref(id, 'details'));
  };
}
