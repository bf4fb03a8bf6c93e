import { radius } from '@buriti/contracts/tokens';
import { Image, type ImageSource } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { useColors } from '../../../theme/useColors';

interface PageThumbnailProps {
  source: ImageSource | null | undefined;
  label: string;
  width: number;
  onPress: () => void;
}

/** The icon shows until the image loads, and stays if it cannot. */
export function PageThumbnail({ source, label, width, onPress }: PageThumbnailProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.thumbnail, { width, backgroundColor: colors.neutralTint, borderColor: colors.line }]}
    >
      <Icon name="document-text-outline" size={24} color="neutralText" />
      <Image
        source={source}
        accessibilityLabel=""
        cachePolicy="memory"
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.tile,
  },
});
