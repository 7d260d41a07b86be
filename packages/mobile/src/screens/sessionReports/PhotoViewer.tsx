import { darkColors, resolveApiUrl } from '@featherline/shared';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { FlatList, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

const MAX_ZOOM_SCALE = 3;

interface PhotoViewerProps {
  paths: string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ paths, initialIndex, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={styles.backdrop}>
        {/* The key lays the pages out again, on the same photo, when the device rotates. */}
        <PhotoPager key={width} paths={paths} index={currentIndex} onIndexChange={setCurrentIndex} />
        <Row style={[styles.bar, { paddingTop: insets.top + spacing.xs, paddingLeft: insets.left + spacing.xs }]}>
          <IconButton icon="close" color="onBrand" accessibilityLabel="Close photos" onPress={onClose} />
          <Text variant="row" color="onBrand" isNumeric>
            {currentIndex + 1} of {paths.length}
          </Text>
        </Row>
      </View>
    </Modal>
  );
}

interface PhotoPagerProps {
  paths: string[];
  index: number;
  onIndexChange: (index: number) => void;
}

function PhotoPager({ paths, index, onIndexChange }: PhotoPagerProps) {
  const { width, height } = useWindowDimensions();
  const [initialIndex] = useState(index);

  return (
    <FlatList
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      data={paths}
      windowSize={3}
      initialNumToRender={1}
      initialScrollIndex={initialIndex}
      getItemLayout={(_, pageIndex) => ({ index: pageIndex, length: width, offset: width * pageIndex })}
      onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
      renderItem={({ item: path, index: pageIndex }) => (
        <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} showsVerticalScrollIndicator={false} style={{ width }}>
          <Image
            accessible
            accessibilityLabel={`Photo ${pageIndex + 1} of ${paths.length}`}
            source={resolveApiUrl(path)}
            contentFit="contain"
            style={{ width, height }}
          />
        </ScrollView>
      )}
    />
  );
}

// Photos are shown on a dark background in both colour schemes.
const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: darkColors.background },
  bar: { position: 'absolute', top: 0, width: '100%', padding: spacing.xs, backgroundColor: darkColors.scrim },
});
