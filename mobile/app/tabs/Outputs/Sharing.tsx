import { vehicleTitle } from '@lotlap/domain';
import { iframeSnippet, iframeUrlByVin, scriptSnippet } from '@lotlap/domain/embed';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CopyCard } from '@/components/CopyCard';
import { Column, Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { colors, radius, space } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useCopy } from '@/hooks/useCopy';
import type { TabProps } from '../TabPage';

export function ShareLink({ vehicle }: TabProps) {
  const { outputs } = useServices().device;
  const copy = useCopy(vehicle.tourUrl);
  const share = useAction(async () => {
    if (!(await outputs.shareLink(vehicle.tourUrl, vehicleTitle(vehicle)))) copy();
  });
  const stale = vehicle.status !== 'published';
  return (
    <Section title="Share" helper={stale ? 'Shoppers see the tour as it was last published.' : undefined}>
      <Card>
        <Row wrap gap="gutter" style={styles.row}>
          <View accessible role="img" aria-label="QR code of the share link" style={styles.code}>
            <QRCode value={vehicle.tourUrl} size={104} />
          </View>
          <Column style={styles.buttons}>
            <Button label="Share link" icon="share" onPress={() => share.run()} />
            <Button label="Copy link" icon="copy" variant="secondary" onPress={copy} />
          </Column>
        </Row>
        <AppText selectable size="small" tone="link">
          {vehicle.tourUrl}
        </AppText>
      </Card>
    </Section>
  );
}

export function Embeds({ vehicle }: TabProps) {
  const { tourUrl, dealershipId } = vehicle;
  const publicUrl = tourUrl.slice(0, tourUrl.lastIndexOf('/tours/'));
  return (
    <Section title="Embed on your website">
      <CopyCard
        title="This car"
        helper="Paste it into the car's page."
        action="Copy embed code"
        text={iframeSnippet(tourUrl, `360° tour: ${vehicleTitle(vehicle)}`)}
      />
      <CopyCard
        title="Every car"
        helper="Paste it once into your vehicle page template, with your site's VIN field in place of {{VIN}}. A car with no tour shows nothing."
        action="Copy script"
        text={scriptSnippet(publicUrl, dealershipId)}
      />
      <CopyCard
        title="Every car, without a script"
        helper="For a site builder that allows only iframes."
        action="Copy template iframe"
        text={iframeSnippet(iframeUrlByVin(publicUrl, dealershipId, '{{VIN}}'), '360° tour')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  code: { padding: space.row, borderRadius: radius.field, backgroundColor: colors.page },
  buttons: { flexGrow: 1, flexBasis: 136 },
});
