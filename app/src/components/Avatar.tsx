import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { serverUrl } from '../helpers/device/serverAddress';
import { radii, tones } from '../theme';

export type AvatarPerson = { displayName: string; avatarUrl?: string | null };

type Props = { person: AvatarPerson; size?: number };

const palette = [
  tones.action,
  tones.info,
  tones.teal,
  tones.accent,
  tones.warning,
  tones.success,
];

function toneOf(name: string) {
  const sum = [...name].reduce(
    (total, letter) => total + letter.charCodeAt(0),
    0,
  );
  return palette[sum % palette.length] ?? tones.action;
}

function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([first]) => first);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** Decoration only: the name is written or read out beside it. */
export function Avatar({ person, size = 40 }: Props): ReactElement {
  const tone = toneOf(person.displayName);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tone.tint },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: size * 0.38, color: tone.text }]}
      >
        {initialsOf(person.displayName)}
      </Text>
      {person.avatarUrl ? (
        <Image
          source={serverUrl(person.avatarUrl)}
          recyclingKey={person.avatarUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  initials: { fontWeight: '700' },
});
