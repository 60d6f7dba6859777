import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture } from './Picture';
import { Text } from './Text';
import type { Tone } from './theme';

const MIN_FONT_SIZE = 12;

type AvatarProps = { name: string; url: string | null; size?: number; tone?: Tone };

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word = '') => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, url, size = 40, tone = 'primary' }: AvatarProps): ReactElement {
  const dimensions = { width: size, height: size };
  if (url) return <Picture source={url} className="rounded-full" style={dimensions} />;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full border border-line bg-chip"
      style={dimensions}
    >
      <Text
        variant="section"
        style={{ fontSize: Math.max(MIN_FONT_SIZE, size / 3), lineHeight: size / 2 }}
        tone={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
