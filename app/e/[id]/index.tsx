import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function ExperienceLinkRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Redirect href={{ pathname: '/experience/[id]', params: { id: id.toLowerCase() } }} />;
}
