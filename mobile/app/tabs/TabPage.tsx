import { useRoute } from '@react-navigation/native';
import { createContext, type ReactNode, use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { ScrollPage } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { UploadNotice } from '@/components/UploadNotice';
import { useOnline } from '@/context/ServicesContext';
import type { LotVehicle } from '@/sync/lot';

/** The route key of the selected tab. `useNavigationState` is stale after a parent screen has switched tabs. */
export const SelectedTabContext = createContext<string | undefined>(undefined);

export type TabProps = { vehicle: LotVehicle };

type TabPageProps = TabProps & {
  /** Notices come and go. This puts them after content that must hold still under a finger. */
  noticesLast?: boolean;
  children: ReactNode;
};

/** A tab's scrolling page, with notices of what is happening to the vehicle. */
export function TabPage({ vehicle, noticesLast, children }: TabPageProps) {
  const { status, spin, unsent, detailed, frames } = vehicle;
  const online = useOnline();
  const { key } = useRoute();
  const isSelected = use(SelectedTabContext) === key;
  // In a browser the Tab key would reach the other tabs. On iOS, `display: none` would detach their gestures.
  const isHidden = !isSelected && Platform.OS === 'web';
  const unknown = !detailed && frames.length === 0;
  const processing = status === 'processing' && !unsent.some(({ change }) => change.type === 'saveSpin');
  const content = unknown && online ? <Skeleton /> : children;
  return (
    <View style={isHidden ? styles.hidden : styles.shown}>
      <ScrollPage>
        {noticesLast && content}
        <UploadNotice vehicle={vehicle} />
        {processing && (
          <Notice
            icon="zap"
            title="Processing the spin"
            message="You can add hotspots or start the next car meanwhile."
          >
            <ProgressBar label="Processed" fraction={spin?.progress ?? 0} />
          </Notice>
        )}
        {status === 'failed' && <Notice tone="error" title="Processing failed" message={spin?.error} />}
        {unknown && !online && (
          <Notice
            tone="warning"
            message="This vehicle's photos and hotspots are on the server. They load when you are back online."
          />
        )}
        {!noticesLast && content}
      </ScrollPage>
    </View>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
