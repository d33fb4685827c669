import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { colors, radius, space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';

const SLIDE = { duration: 200 };
/** The second press of a double tap lands on the scrim, and must not close the sheet that the first opened. */
const SCRIM_DELAY_MS = 500;

type SheetProps = { title: string; onClose: () => void; children: ReactNode };

/**
 * Open for as long as it is rendered; a centred dialog in a wide window. The Modal brings Android's back
 * button, Escape and a focus trap. It is for choices: a form that needs the keyboard gets a screen.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const wide = useIsWide();
  // The keyboard would cover a sheet that a form opens, such as the prompt to discard changes.
  useEffect(() => Keyboard.dismiss(), []);
  const [isScrimActive, setScrimActive] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setScrimActive(true), SCRIM_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  const content = (
    <Column gap="gutter" style={[styles.content, { paddingBottom: space.block + insets.bottom }]}>
      <Row>
        <AppText role="heading" aria-level={2} size="sheet" weight="semibold" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="x" label="Close" size={20} outlined onPress={onClose} />
      </Row>
      {children}
    </Column>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS crashes if the camera locks the app to an orientation that a closing sheet lacks.
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={!isScrimActive}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        {wide ? (
          <View style={styles.dialog}>
            <ScrollView>{content}</ScrollView>
          </View>
        ) : (
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={SLIDE}
            maxDynamicContentSize={height - insets.top - 48}
            handleComponent={null}
            backgroundComponent={null}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView>{content}</BottomSheetScrollView>
          </BottomSheet>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', backgroundColor: colors.scrim },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  dialog: {
    width: 480,
    maxHeight: '85%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  content: { paddingTop: space.gutter, paddingHorizontal: space.card },
  title: { flex: 1 },
});
