import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import { colors } from '@/constants/theme';
import type { PictureSource } from '@/utils/frames';

type ThumbnailProps = PictureSource & {
  width: DimensionValue;
  /** Defaults to cover. */
  fit?: 'cover' | 'contain';
  /** Shown when there is no picture. */
  children?: ReactNode;
};

export function Thumbnail({ width, photoKey, url, fit, children }: ThumbnailProps) {
  const id = photoKey ?? url;
  return (
    <View style={[styles.box, { width }]}>
      {id ? <Icon name="image" size={20} tone="border" /> : children}
      {id ? (
        <Picture
          photoKey={photoKey}
          url={url}
          recyclingKey={id}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: 6,
    backgroundColor: colors.page,
  },
});
