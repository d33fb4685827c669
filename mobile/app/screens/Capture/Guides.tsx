import { clamp, headingOf, turnBetween } from '@lotlap/domain';
import { StyleSheet, View } from 'react-native';
import type { CaptureSession } from '@/capture/session';
import { type CaptureState, isManual, resumeMarker } from '@/capture/state';
import { CarOutline } from '@/components/CarOutline';
import { LevelGuide } from '@/components/LevelGuide';
import { Picture } from '@/components/Picture';
import { colors, radius } from '@/constants/theme';
import type { LotVehicle } from '@/sync/lot';
import { lapOf, sourceOf } from '@/utils/frames';
import { useCaptured } from './useCapture';

const GHOST_STEP_DEG = 2;
/** What an upright phone sees from side to side, roughly. */
const INTERIOR_VIEW_DEG = 54;

type GuideProps = { session: CaptureSession };

const guidedHeading = (state: CaptureState) => (isManual(state) ? null : state.headingDeg);
const targetHeading = ({ target, taken }: CaptureState) => headingOf(target ?? 0, taken.length);

function Ghost({ session }: GuideProps) {
  const steps = useCaptured(session, (state) =>
    Math.round((guidedHeading(state) ?? targetHeading(state)) / GHOST_STEP_DEG),
  );
  return <CarOutline look="ghost" headingDeg={steps * GHOST_STEP_DEG} />;
}

/** The next interior marker, as a dot to bring into the circle. */
function Sight({ session }: GuideProps) {
  const percent = useCaptured(session, (state) => {
    const headingDeg = guidedHeading(state);
    if (headingDeg === null || state.target === null) return null;
    return Math.round(
      clamp(50 + (turnBetween(headingDeg, targetHeading(state)) * 100) / INTERIOR_VIEW_DEG, 6, 94),
    );
  });
  if (percent === null) return null;
  return (
    <>
      <View style={styles.sight} />
      <View style={[styles.dot, { left: `${percent}%` }]} />
    </>
  );
}

function Level({ session }: GuideProps) {
  const live = useCaptured(session, ({ compass }) => compass === 'live');
  const rollDeg = useCaptured(session, ({ aim }) => Math.round(aim?.rollDeg ?? 0));
  // Outside, the phone tilts to keep the car in the picture, so only its roll matters.
  const pitchDeg = useCaptured(session, ({ aim, kind }) =>
    aim && kind === 'interior' ? Math.round(aim.pitchDeg) : 0,
  );
  return live && <LevelGuide rollDeg={rollDeg} pitchDeg={pitchDeg} />;
}

/** What is drawn over the live picture. */
export function Guides({ session, vehicle }: GuideProps & { vehicle: LotVehicle }) {
  const { kind } = session.state;
  const resumeAt = useCaptured(session, resumeMarker);
  const lastPhoto = resumeAt === null ? null : lapOf(vehicle, kind)[resumeAt];
  return (
    <View style={styles.guides}>
      {lastPhoto && <Picture {...sourceOf(lastPhoto)} contentFit="contain" style={styles.lastPhoto} />}
      {kind === 'exterior' && !lastPhoto && <Ghost session={session} />}
      <Level session={session} />
      {kind === 'interior' && <Sight session={session} />}
    </View>
  );
}

const styles = StyleSheet.create({
  guides: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  lastPhoto: { ...StyleSheet.absoluteFill, opacity: 0.5 },
  sight: { width: 56, height: 56, borderWidth: 3, borderColor: colors.inverse, borderRadius: radius.pill },
  dot: {
    position: 'absolute',
    width: 32,
    height: 32,
    marginLeft: -16,
    borderRadius: radius.pill,
    backgroundColor: colors.captured,
  },
});
