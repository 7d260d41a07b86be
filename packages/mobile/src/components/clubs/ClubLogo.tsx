import { type ClubSummary, getInitial } from '@featherline/shared';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { createStyles, radii } from '@/constants/theme';
import { getThumbnailUrl } from '@/utils/photos';

export function ClubLogo({ club, size = 48 }: { club: Pick<ClubSummary, 'name' | 'logoUrl'>; size?: number }) {
  const styles = useStyles();
  const style = [styles.tile, { width: size, height: size }];
  if (club.logoUrl)
    return (
      <Image accessibilityLabel="" source={getThumbnailUrl(club.logoUrl)} recyclingKey={club.logoUrl} style={style} />
    );

  const initial = getInitial(club.name);
  return (
    <View aria-hidden style={style}>
      {initial ? (
        <Text variant="heading" color="primary" allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon name="club" size={size / 2} color="primary" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.primaryContainer,
  },
}));
