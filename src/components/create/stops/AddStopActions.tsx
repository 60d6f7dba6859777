import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/design-system';

import type { DraftScreenProps } from '../editor/DraftGate';
import { describeFileNaming } from './importMessage';
import { TILE_CLASSES } from './StopSummary';

type AddRowProps = {
  icon: IconName;
  label: string;
  description: string;
  isPrimary?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

function AddRow({
  icon,
  label,
  description,
  isPrimary = false,
  ...props
}: AddRowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      className="flex-row items-center gap-3 py-2"
      {...props}
    >
      <View
        className={`items-center justify-center border border-dashed ${TILE_CLASSES} ${isPrimary ? 'border-accent' : 'border-muted'}`}
      >
        <Icon name={icon} tone={isPrimary ? 'accent' : 'secondary'} />
      </View>
      <View className="flex-1">
        <Text variant="label" tone={isPrimary ? 'accent' : 'primary'}>
          {label}
        </Text>
        <Text variant="small" tone="secondary">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

type AddStopActionsProps = DraftScreenProps & {
  isImporting: boolean;
  onAdd: () => void;
  onImport: () => void;
};

export function AddStopActions({
  draft,
  isImporting,
  onAdd,
  onImport,
}: AddStopActionsProps): ReactElement {
  const { t } = useTranslation('create');
  const isMuseumGuide = draft.content.type === 'museum_guide';

  return (
    <View className="px-gutter pb-3">
      <AddRow
        isPrimary
        icon="plus"
        label={t('stops.add')}
        description={t(isMuseumGuide ? 'stops.addMuseumHint' : 'stops.addRouteHint')}
        onPress={onAdd}
      />
      <AddRow
        icon="upload"
        label={t('stops.import')}
        description={describeFileNaming(draft.content.type)}
        disabled={isImporting}
        onPress={onImport}
      />
    </View>
  );
}
