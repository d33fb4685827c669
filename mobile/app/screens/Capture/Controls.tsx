import { StyleSheet, View } from 'react-native';
import { promptFor } from '@/capture/prompt';
import type { CaptureSession } from '@/capture/session';
import { isManual, resumeMarker } from '@/capture/state';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { MarkerRing } from '@/components/MarkerRing';
import { Stepper } from '@/components/Stepper';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { usePreferences } from '@/context/PreferencesContext';
import { useCaptured } from './useCapture';

const SHUTTER_PT = 72;

type ControlProps = { session: CaptureSession };

export function Prompt({ session }: ControlProps) {
  return (
    <View role="status" aria-live="polite" style={[styles.pill, styles.prompt]}>
      <AppText weight="semibold" tone="inverse" maxFontSizeMultiplier={1.4} centered>
        {useCaptured(session, promptFor)}
      </AppText>
    </View>
  );
}

export function Progress({ session }: ControlProps) {
  return (
    <MarkerRing
      taken={useCaptured(session, ({ taken }) => taken)}
      target={useCaptured(session, ({ target }) => target)}
      headingDeg={useCaptured(session, (state) =>
        isManual(state) ? null : state.headingDeg && Math.round(state.headingDeg),
      )}
    />
  );
}

export function ShutterButton({ session }: ControlProps) {
  const resumeAt = useCaptured(session, resumeMarker);
  const blocked = useCaptured(
    session,
    (state) => !state.ready || state.shooting || (state.automatic && state.compass === 'waiting'),
  );
  if (resumeAt !== null)
    return (
      <Button
        label="Resume"
        disabled={blocked}
        style={styles.resume}
        onPress={() => session.anchorAt(resumeAt)}
      />
    );
  return (
    <Touchable aria-label="Shutter" disabled={blocked} style={styles.shutter} onPress={() => session.press()}>
      <View style={[styles.release, blocked && styles.blocked]} />
    </Touchable>
  );
}

export function ModeSwitch({ session }: ControlProps) {
  const { remember } = usePreferences();
  const manual = useCaptured(session, isManual);
  const missing = useCaptured(session, ({ compass }) => compass === 'missing');
  function toggle() {
    session.setAutomatic(manual);
    remember({ automaticShutter: manual });
  }
  if (missing) return null;
  return (
    <Touchable
      role="switch"
      aria-label="Automatic shutter"
      aria-checked={!manual}
      style={styles.mode}
      onPress={toggle}
    >
      <Icon name={manual ? 'toggle-left' : 'toggle-right'} tone={manual ? 'border' : 'captured'} />
      <AppText
        size="small"
        weight="semibold"
        tone={manual ? 'border' : 'captured'}
        maxFontSizeMultiplier={1.3}
      >
        Auto
      </AppText>
    </Touchable>
  );
}

/** Chooses the marker that the manual shutter shoots. */
export function ManualAngle({ session }: ControlProps) {
  const manual = useCaptured(session, isManual);
  const missing = useCaptured(session, ({ compass }) => compass === 'missing');
  const angle = useCaptured(session, ({ target, taken }) =>
    target === null ? 'Retake an angle' : `Angle ${target + 1} of ${taken.length}`,
  );
  if (!manual) return null;
  return (
    <View style={styles.pill}>
      <Stepper
        label={angle}
        detail={missing ? 'No compass: manual shutter' : 'Manual shutter'}
        tone="inverse"
        onStep={(by) => session.step(by)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: 22, backgroundColor: colors.scrim },
  prompt: { flexShrink: 1, paddingHorizontal: space.card, paddingVertical: space.gutter },
  mode: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.row },
  shutter: {
    width: SHUTTER_PT,
    height: SHUTTER_PT,
    padding: 3,
    borderWidth: 4,
    borderColor: colors.inverse,
    borderRadius: radius.pill,
  },
  release: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.inverse },
  blocked: { backgroundColor: colors.outline },
  resume: {
    minWidth: SHUTTER_PT,
    height: SHUTTER_PT,
    paddingHorizontal: space.hair,
    borderRadius: radius.pill,
  },
});
