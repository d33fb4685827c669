import { toast } from '@/components/Toaster';
import type { Api } from '@/api/types';
import { RENDER_POLL_MS, REPORT_WAIT_MS } from '@/constants/timing';
import { useInventory } from '@/context/InventoryContext';
import { useOnline, useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import type { LotVehicle } from '@/sync/lot';
import { printReport } from '@/utils/printReport';
import { countOf, fileName } from '@/utils/text';
import { useAction } from './useAction';
import { isWorking } from './useRenders';

async function printOnServer(api: Api, vehicleId: string) {
  let job = await api.renders.start(vehicleId, { format: 'pdf' });
  for (let waitedMs = 0; isWorking(job) && waitedMs < REPORT_WAIT_MS; waitedMs += RENDER_POLL_MS) {
    await new Promise((resolve) => setTimeout(resolve, RENDER_POLL_MS));
    job = await api.renders.get(job.id);
  }
  if (!job.fileUrl)
    throw new Error(job.error ?? 'The server is still making the report. Try again in a minute.');
  return { uri: job.fileUrl, lacking: 0 };
}

export function useDamageReport(vehicle: LotVehicle) {
  const { api, device } = useServices();
  const { library } = useInventory().lot;
  const { dealership } = useAccount();
  const online = useOnline();
  const { printer } = device.outputs;

  const generate = useAction(async () => {
    const { uri, lacking } = await (printer
      ? printReport(vehicle, dealership.name, library, printer)
      : printOnServer(api, vehicle.id));
    if (lacking > 0)
      toast.warning(`A picture is missing for ${countOf(lacking, 'finding')}. Go online to include it.`);
    const name = `${fileName(vehicle.stockNo)}-damage-report.pdf`;
    await device.outputs.share({ uri, name, mimeType: 'application/pdf' });
  });

  function obstacle() {
    if (printer) return null;
    if (!online) return 'In a browser, the report needs a connection.';
    return vehicle.unsent.length > 0 ? 'The report can be made once the uploads finish.' : null;
  }

  return { generate, obstacle: obstacle() };
}
