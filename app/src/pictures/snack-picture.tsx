import type { Picture } from '@snackbox/core/records/snack';
import { useQuery } from '@tanstack/react-query';
import ImageGlyph from 'lucide-react-native/icons/image';
import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { getDecorationProps } from '../ui/decoration-props';
import { Icon } from '../ui/icon';
import { layoutStyles } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { getPhotoUri } from './data-uris';
import { Drawing } from './drawing';
import { usePictureSources } from './picture-sources';

const STRIKE_PATTERN =
  'M0 20L20 0M0 47L47 0M0 74L74 0M0 100L100 0M26 100L100 26M53 100L100 53M80 100L100 80';

export function PicturePlaceholder({ size }: { readonly size: number }): ReactNode {
  return (
    <View style={[layoutStyles.centered, { width: size, height: size }]}>
      <Icon glyph={ImageGlyph} size={size * 0.6} color="controlLine" strokeWidth={1.5} />
    </View>
  );
}

interface FoodPictureProps {
  readonly iconKey: string;
  readonly size: number;
  readonly isGreyscale?: boolean;
}

export function FoodPicture({ iconKey, size, isGreyscale }: FoodPictureProps): ReactNode {
  const drawing = usePictureSources().foodDrawings[iconKey];
  return <Drawing data={drawing} size={size} isGreyscale={isGreyscale} />;
}

function Photo({ hash, size }: { readonly hash: string; readonly size: number }): ReactNode {
  const { loadPhoto } = usePictureSources();
  const { data: uri } = useQuery({
    queryKey: ['photo-uri', hash],
    queryFn: () => loadPhoto(hash).then(getPhotoUri),
    staleTime: Infinity,
    // The device that took the photo may not have uploaded it yet.
    retry: true,
  });
  if (uri === undefined) return <PicturePlaceholder size={size} />;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      fadeDuration={0}
      style={{ width: size, height: size, borderRadius: size * 0.18 }}
    />
  );
}

interface SnackPictureProps {
  readonly picture: Picture;
  readonly size: number;
  /** Greys the picture out and strikes it through. */
  readonly isUnavailable?: boolean;
}

export const SnackPicture = memo(function SnackPicture({
  picture,
  size,
  isUnavailable = false,
}: SnackPictureProps): ReactNode {
  const { colors } = useTheme();
  const image =
    picture.kind === 'icon' ? (
      <FoodPicture iconKey={picture.iconKey} size={size} isGreyscale={isUnavailable} />
    ) : (
      <Photo hash={picture.hash} size={size} />
    );
  if (!isUnavailable) return image;

  return (
    <View style={{ width: size, height: size }}>
      <View style={styles.faded}>{image}</View>
      <Svg {...getDecorationProps(size, { position: 'absolute' })} viewBox="0 0 100 100">
        <Path d={STRIKE_PATTERN} stroke={colors.quietText} strokeWidth={2.5} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // iOS ignores the filter, so there a photo is only faded and struck through.
  faded: { opacity: 0.65, filter: 'grayscale(1)' },
});
