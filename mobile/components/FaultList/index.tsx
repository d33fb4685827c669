import { type Frame, FRAME_FAULT_LABELS, type VehicleDetail } from '@lotlap/domain';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { Thumbnail } from '@/components/Thumbnail';
import { finishedSourceOf, frameName } from '@/utils/frames';

type FaultListProps = { vehicle: VehicleDetail; frames: Frame[]; onRetake: (frame: Frame) => void };

export function FaultList({ vehicle, frames, onRetake }: FaultListProps) {
  const { angleCount } = vehicle;
  return frames.map(
    (frame) =>
      frame.fault && (
        <ListCard
          key={frame.id}
          title={frameName(frame, angleCount)}
          detail={FRAME_FAULT_LABELS[frame.fault]}
          leading={<Thumbnail width={88} fit="contain" {...finishedSourceOf(vehicle, frame)} />}
          actions={
            <Button
              label="Retake"
              aria-label={`Retake ${frameName(frame, angleCount)}`}
              variant="link"
              onPress={() => onRetake(frame)}
            />
          }
        />
      ),
  );
}
