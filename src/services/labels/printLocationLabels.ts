import { loadLocationTree } from '../../database/locationRepository';
import type { ProgressListener } from '../../domain/progress';
import { getTranslator } from '../../i18n';
import type { AppContext } from '../AppContext';
import { printDocument, type PdfDestination } from '../reports/printDocument';
import { LABEL_SHEET_STYLES, renderLabelSheet } from './labelSheet';
import { loadLocationLabel, type LocationLabel } from './locationLabel';

const MARGIN_POINTS = 24;

interface LabelRequest {
  locationIds: ReadonlySet<string>;
  destination: PdfDestination;
  onProgress?: ProgressListener;
}

/** The labels follow the display order of the locations. */
export async function printLocationLabels(
  context: AppContext,
  { locationIds, destination, onProgress }: LabelRequest,
): Promise<void> {
  const t = getTranslator(context.settings.getState().language);
  const tree = await loadLocationTree(context.database);
  const nodes = tree.nodes.filter(({ id }) => locationIds.has(id));
  const labels: LocationLabel[] = [];
  for (const { id } of nodes) {
    labels.push(await loadLocationLabel(context, tree, id));
    onProgress?.(labels.length / nodes.length);
  }
  const document = {
    title: t('locations.labels.fileName', { count: labels.length, name: labels[0]?.name }),
    styles: LABEL_SHEET_STYLES,
    body: renderLabelSheet(labels, t('locations.labels.hint')),
    marginPoints: MARGIN_POINTS,
  };
  await printDocument(context, document, destination);
  context.telemetry.track('report_created');
}
