import { type Frame, FRAME_FAULT_LABELS } from '@lotlap/domain';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { Thumbnail } from '@/components/Thumbnail';
import { frameName, sourceOf } from '@/utils/frames';

type FaultListProps = { frames: Frame[]; angleCount: number; onRetake: (frame: Frame) => void };

export function FaultList({ frames, angleCount, onRetake }: FaultListProps) {
  return frames.map(
    (frame) =>
      frame.fault && (
        <ListCard
          key={frame.id}
          title={frameName(frame, angleCount)}
          detail={FRAME_FAULT_LABELS[frame.fault]}
          leading={<Thumbnail width={56} {...sourceOf(frame)} />}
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
