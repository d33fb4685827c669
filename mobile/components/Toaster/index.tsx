import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { type ColorRole, colors, radius, space, TOP_BAR_PT, widths } from '@/constants/theme';
import { TOAST_MS } from '@/constants/timing';
import { messageOf } from '@/utils/text';

function show(type: 'success' | 'warn' | 'error', text1: string) {
  Toast.show({ type, text1 });
  AccessibilityInfo.announceForAccessibility(text1);
}

export const toast = {
  success: (message: string) => show('success', message),
  warning: (message: string) => show('warn', message),
  /** Takes whatever was thrown. */
  failure: (error: unknown) => show('error', messageOf(error)),
};

type Shown = { text1?: string; hide?: () => void };

function ToastBody({ text1, hide, fill, tone }: Shown & { fill: ColorRole; tone: ColorRole }) {
  return (
    <Row role="alert" style={[styles.toast, { backgroundColor: colors[fill] }]}>
      <AppText size="small" weight="bold" tone={tone} style={styles.text}>
        {text1}
      </AppText>
      <IconButton icon="x" label="Dismiss" tone={tone} onPress={hide} />
    </Row>
  );
}

const BODIES = {
  success: (shown: Shown) => <ToastBody {...shown} fill="success" tone="inverse" />,
  warn: (shown: Shown) => <ToastBody {...shown} fill="warningFill" tone="strong" />,
  error: (shown: Shown) => <ToastBody {...shown} fill="danger" tone="inverse" />,
};

/** Toasts hang under the top bar, so that its buttons stay within reach. */
export function Toaster() {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <ToastManager
        config={BODIES}
        useModal={false}
        showProgressBar={false}
        duration={TOAST_MS}
        topOffset={top + TOP_BAR_PT + space.hair}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  toast: { width: '90%', maxWidth: widths.form, paddingLeft: space.card, borderRadius: radius.button },
  text: { flex: 1, paddingVertical: space.gutter },
});
