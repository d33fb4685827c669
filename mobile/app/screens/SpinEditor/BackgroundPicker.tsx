import type { Background, SpinSettings } from '@lotlap/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CarOutline } from '@/components/CarOutline';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { colors, space } from '@/constants/theme';
import type { PictureSource } from '@/utils/frames';

type Choice = Pick<SpinSettings, 'backgroundMode' | 'backgroundId'>;

type BackgroundPickerProps = {
  backgrounds: Background[];
  original: PictureSource | null | undefined;
  value: Choice;
  onChange: (choice: Choice) => void;
};

export function BackgroundPicker({ backgrounds, original, value, onChange }: BackgroundPickerProps) {
  function swatch(name: string, choice: Choice, source?: PictureSource | null) {
    const chosen =
      choice.backgroundMode === value.backgroundMode && choice.backgroundId === value.backgroundId;
    return (
      <Touchable
        key={choice.backgroundId ?? choice.backgroundMode}
        role="radio"
        aria-checked={chosen}
        style={styles.swatch}
        onPress={() => onChange(choice)}
      >
        <View style={[styles.ring, chosen && styles.chosen]}>
          <Thumbnail width="100%" photoKey={source?.photoKey} url={source?.url}>
            <CarOutline look="faint" />
          </Thumbnail>
        </View>
        <AppText
          size="caption"
          weight={chosen ? 'bold' : 'medium'}
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
        >
          {name}
        </AppText>
      </Touchable>
    );
  }
  return (
    <View role="radiogroup" aria-label="Background" style={styles.swatches}>
      {swatch('Original', { backgroundMode: 'original', backgroundId: null }, original)}
      {swatch('White', { backgroundMode: 'white', backgroundId: null })}
      {backgrounds.map(({ id, name, thumbnailUrl }) =>
        swatch(name, { backgroundMode: 'custom', backgroundId: id }, { url: thumbnailUrl }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.row, marginHorizontal: -space.hair },
  swatch: { width: '20%', minWidth: 74, gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: 10 },
  chosen: { borderColor: colors.ink },
});
