import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { TopBar } from '@/components/TopBar';
import { colors, space, widths } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';

type ScreenProps = {
  title: string;
  /** Defaults to a back arrow. */
  left?: ReactNode;
  right?: ReactNode;
  /** Stays above the content while that scrolls. */
  lead?: ReactNode;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** `form` (the default) and `wide` scroll. With `fill`, the children lay themselves out. */
  layout?: 'form' | 'wide' | 'fill';
  children?: ReactNode;
};

/** The scaffold of every screen but the camera: header, offline banner, content and footer. */
export function Screen({ title, left, right, lead, footer, layout = 'form', children }: ScreenProps) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const back = <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TopBar title={title} left={left === undefined ? back : left} right={right} />
      {lead ? <View style={styles.lead}>{lead}</View> : null}
      {layout === 'fill' ? (
        children
      ) : (
        <ScrollPage narrow={layout === 'form'} bottomInset={footer ? 0 : bottom}>
          {children}
        </ScrollPage>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom + space.gutter }]}>
          <View style={[styles.narrow, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

type ScrollPageProps = { narrow?: boolean; bottomInset?: number; children: ReactNode };

export function ScrollPage({ narrow, bottomInset = 0, children }: ScrollPageProps) {
  const wide = useIsWide();
  const padding = {
    paddingHorizontal: wide && !narrow ? space.page : space.gutter,
    paddingTop: wide ? space.page : space.card,
    paddingBottom: space.page + bottomInset,
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, padding, narrow && styles.narrow]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  page: { flexGrow: 1, gap: space.block },
  narrow: { width: '100%', maxWidth: widths.form, alignSelf: 'center' },
  lead: { padding: space.gutter, paddingBottom: 0, borderBottomWidth: 1, borderColor: colors.rule },
  footer: { paddingTop: space.gutter, borderTopWidth: 1, borderColor: colors.rule },
  footerContent: { paddingHorizontal: space.gutter, gap: space.row },
});
