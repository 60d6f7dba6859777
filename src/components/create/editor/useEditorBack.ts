import { router, useLocalSearchParams, usePathname } from 'expo-router';

import { getParentHref } from '../editorRoutes';

/** Returns the function that goes back, or to the parent page when the app started on this one. */
export function useEditorBack(): () => void {
  const pathname = usePathname();
  const params = useLocalSearchParams<{ id: string; stopId?: string }>();
  return () => {
    if (router.canGoBack()) router.back();
    else router.replace(getParentHref(pathname, params));
  };
}
