import { getAvatarColor, getInitial } from '@featherline/shared';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { FLAG_IMAGES } from '@/constants/flags';
import { radii } from '@/constants/theme';
import { getThumbnailUrl } from '@/utils/photos';

import { Text } from './Text';

interface AvatarSubject {
  name: string;
  avatarUrl?: string | null;
  nationality?: string | null;
}

/** A photo, else a flag, else the country code, else an initial. */
export function Avatar({ subject, size = 38 }: { subject: AvatarSubject; size?: number }) {
  const { name, avatarUrl, nationality } = subject;
  const imageSource = avatarUrl ? getThumbnailUrl(avatarUrl) : FLAG_IMAGES[nationality ?? ''];
  const fontSize = size * (nationality ? 0.34 : 0.44);

  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {imageSource ? (
        <Image accessibilityLabel="" source={imageSource} recyclingKey={String(imageSource)} style={styles.content} />
      ) : (
        <View style={[styles.content, { backgroundColor: getAvatarColor(name) }]}>
          <Text
            color="onBrand"
            weight="700"
            align="center"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: size }}
          >
            {nationality ?? getInitial(name)}
          </Text>
        </View>
      )}
    </View>
  );
}

export function AvatarStack({ subjects, size = 20 }: { subjects: AvatarSubject[]; size?: number }) {
  return (
    <View style={styles.stack}>
      {subjects.map((subject, index) => (
        <View key={index} style={index > 0 && { marginLeft: -size / 4 }}>
          <Avatar subject={subject} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { overflow: 'hidden', borderRadius: radii.pill },
  content: { flex: 1 },
  stack: { flexDirection: 'row' },
});
