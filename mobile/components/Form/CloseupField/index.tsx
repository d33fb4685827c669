import { Button } from '@/components/Button';
import { Cells, Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Thumbnail } from '@/components/Thumbnail';
import { toast } from '@/components/Toaster';
import { useServices } from '@/context/ServicesContext';
import type { Photo } from '@/device/types';
import type { PictureSource } from '@/utils/frames';
import { pickPhoto } from '@/utils/pickPhoto';

type CloseupFieldProps = { source: PictureSource; onChange: (photo: Photo | null) => void };

export function CloseupField({ source, onChange }: CloseupFieldProps) {
  const { picker } = useServices().device;
  const takePhoto = () => picker.shoot().then(([photo]) => photo && onChange(photo), toast.failure);
  const choosePhoto = () => pickPhoto(picker).then((photo) => photo && onChange(photo), toast.failure);
  return (
    <Section title="Close-up">
      {(source.photoKey ?? source.url) ? (
        <Row wrap>
          <Thumbnail width={136} {...source} />
          <Button label="Remove photo" variant="destructiveLink" onPress={() => onChange(null)} />
        </Row>
      ) : (
        <Cells minWidth={160}>
          <Button label="Take photo" icon="camera" variant="secondary" onPress={takePhoto} />
          <Button label="Choose photo" icon="image" variant="secondary" onPress={choosePhoto} />
        </Cells>
      )}
    </Section>
  );
}
