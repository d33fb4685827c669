import { TEST_LOGINS } from '@lotlap/dev/logins';
import type { createMemoryApi } from '@lotlap/dev/memory-api/index';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/Form/SwitchRow';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { Stepper } from '@/components/Stepper';
import { colors, radius, space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { TOOLS_URL } from './addresses';
import type { Walk } from './walk';

type MemoryApi = ReturnType<typeof createMemoryApi>;

const CODE_POLL_MS = 1000;
const SLOW_MS = 1500;

function Login({ email, memoryApi }: { email: string; memoryApi: MemoryApi | null }) {
  const [code, setCode] = useState<string | null>();
  useEffect(() => {
    const read = async () =>
      memoryApi
        ? memoryApi.codesFor(email).at(-1)
        : (await (await fetch(`${TOOLS_URL}/code?email=${email}`)).json()).code;
    const timer = setInterval(() => read().then(setCode, () => setCode(null)), CODE_POLL_MS);
    return () => clearInterval(timer);
  }, [email, memoryApi]);
  return (
    <View>
      <AppText selectable size="small">
        {email}
      </AppText>
      {code ? (
        <AppText selectable weight="bold" tone="link">
          {code}
        </AppText>
      ) : null}
    </View>
  );
}

function WalkControl({ walk }: { walk: Walk }) {
  const { scene, headingDeg, walking, compass } = useSyncExternalStore(walk.subscribe, () => walk.state);
  return (
    <Section title="Stand-in camera" helper="The first photo starts the walk.">
      {scene && <Stepper label={`${headingDeg}°`} onStep={(by) => walk.step(by)} />}
      {scene && (
        <Button
          label={walking ? 'Stand still' : 'Walk the lap'}
          onPress={() => walk.set({ walking: !walking })}
        />
      )}
      <SwitchRow label="Compass" value={compass} onChange={(on) => walk.set({ compass: on })} />
    </Section>
  );
}

function Switches({ switches }: Pick<MemoryApi, 'switches'>) {
  const [shown, setShown] = useState({ ...switches });
  const set = (changes: Partial<typeof switches>) => setShown({ ...Object.assign(switches, changes) });
  return (
    <>
      <SwitchRow
        label="Slow"
        value={shown.delayMs > 0}
        onChange={(slow) => set({ delayMs: slow ? SLOW_MS : 0 })}
      />
      <SwitchRow label="Offline" value={shown.offline} onChange={(offline) => set({ offline })} />
      <SwitchRow label="Fail calls" value={shown.failing} onChange={(failing) => set({ failing })} />
      <SwitchRow
        label="Fail renders"
        value={shown.failRenders}
        onChange={(failRenders) => set({ failRenders })}
      />
    </>
  );
}

type DevPanelProps = {
  walk?: Walk;
  memoryApi: MemoryApi | null;
  signedIn: boolean;
  onUseMemory: (inMemory: boolean) => void;
};

/** Open beside Sign in, where the logins are needed, and otherwise a small tab at the window's edge. */
export function DevPanel({ walk, memoryApi, signedIn, onUseMemory }: DevPanelProps) {
  const [open, setOpen] = useState(useIsWide() && !signedIn);
  return (
    <View style={styles.dock}>
      {open && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <Section title="Test logins" helper="A mailed code shows here.">
            {TEST_LOGINS.map(({ email }) => (
              <Login key={email} email={email} memoryApi={memoryApi} />
            ))}
          </Section>
          {walk && <WalkControl walk={walk} />}
          <SwitchRow label="In-memory API" value={memoryApi !== null} onChange={onUseMemory} />
          {memoryApi && <Switches switches={memoryApi.switches} />}
        </ScrollView>
      )}
      <IconButton
        icon={open ? 'chevron-left' : 'tool'}
        label="Development tools"
        size={10}
        hitSlop={space.gutter}
        style={styles.tab}
        onPress={() => setOpen(!open)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    width: 216,
    maxHeight: '100%',
    borderWidth: 1,
    borderColor: colors.warningFill,
    borderRadius: radius.field,
    backgroundColor: colors.warningWash,
  },
  content: { gap: space.gutter, padding: space.gutter },
  tab: { minWidth: space.gutter, borderRadius: 0, backgroundColor: colors.warningFill },
});
