import { headingOf, MARKER_TOLERANCE_DEG, turnBetween, viewName } from '@lotlap/domain';
import { isLevel } from './rules';
import { type CaptureState, isManual, type Mishap, resumeMarker } from './state';

const MISHAPS: Record<Mishap, string> = {
  moved: 'Slow down',
  between: 'Move onto a marker first',
  camera: 'The camera did not answer. Your photos are safe',
  unsaved: 'That photo could not be saved',
};

const WORDS = {
  exterior: {
    hold: 'Turn the phone sideways',
    begin: 'Face the nose of the car and press the shutter',
    setOff: 'Walk round the car, either way',
    onward: 'Keep walking',
    back: 'Back a step',
    missed: 'Walk on to the missed angle',
  },
  interior: {
    hold: 'Hold the phone upright',
    begin: 'Face the dashboard and press the shutter',
    setOff: 'Turn the phone about its lens, either way',
    onward: 'Keep turning about the lens',
    back: 'Back a little',
    missed: 'Turn on to the missed angle',
  },
};

/** The one thing to tell the photographer now. */
export function promptFor(state: CaptureState): string {
  const { kind, taken, target, direction, headingDeg, aim, steady, mishap } = state;
  const words = WORDS[kind];
  if (mishap && mishap !== 'moved') return MISHAPS[mishap];
  if (target === null) return 'Every angle is captured';
  if (isManual(state)) {
    if (!taken.includes(true) && target === 0) return words.begin;
    return kind === 'exterior'
      ? `${viewName(target, taken.length)}: match the outline and press the shutter`
      : `Turn about the lens to ${target || 12} o'clock and press the shutter`;
  }
  if (aim && aim.landscape !== (kind === 'exterior')) return words.hold;
  if (resumeMarker(state) !== null) return 'Line up with your last photo and press Resume';
  if (!aim || headingDeg === null) return words.begin;
  if (!isLevel(kind, aim)) return 'Level the phone';

  const aheadDeg = turnBetween(headingDeg, headingOf(target, taken.length)) * direction;
  const stepDeg = headingOf(1, taken.length);
  if (taken.filter(Boolean).length === 1 && !mishap && steady) return words.setOff;
  if (aheadDeg < -MARKER_TOLERANCE_DEG && aheadDeg > -45) return words.back;
  if (mishap || !steady) return MISHAPS.moved;
  return Math.abs(aheadDeg) > stepDeg * 2 ? words.missed : words.onward;
}
